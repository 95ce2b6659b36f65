export const EVIDENCE_TILES = {
  storefront_photo: {icon: 'camera-outline', tone: 'primary'},
  certificate: {icon: 'file-certificate-outline', tone: 'info'},
  video: {icon: 'video-outline', tone: 'tertiary'},
} as const;
