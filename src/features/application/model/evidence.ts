import type {Schemas} from '@/shared/api/apiTypes';
import type {StoredFile} from '@/shared/device/DeviceServices';
import {i18n} from '@/shared/i18n/i18n';

export type EvidenceKind = Schemas['UploadKind'];

export const EVIDENCE_KINDS: EvidenceKind[] = [
  'storefront_photo',
  'certificate',
  'video',
];
export const MAX_VIDEO_SECONDS = 60;
export const MAX_PHOTO_WIDTH = 1600;

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;
const MAX_PHOTO_BYTES = 5 * BYTES_PER_MEGABYTE;
const MAX_VIDEO_BYTES = 250 * BYTES_PER_MEGABYTE;

export interface Evidence {
  /** The phone's copy. A declined application's earlier uploads have none. */
  file?: StoredFile;
  /** Set once the server has the file. */
  uploadPath?: string;
  durationSeconds?: number;
}

export type EvidenceByKind = Partial<Record<EvidenceKind, Evidence>>;

export function findEvidenceError(
  kind: EvidenceKind,
  evidence: Evidence,
): string | undefined {
  if (Math.round(evidence.durationSeconds ?? 0) > MAX_VIDEO_SECONDS) {
    return i18n.t('application.evidence.videoTooLong');
  }
  const isVideo = kind === 'video';
  if (
    evidence.file &&
    evidence.file.byteCount > (isVideo ? MAX_VIDEO_BYTES : MAX_PHOTO_BYTES)
  ) {
    return i18n.t(
      isVideo
        ? 'application.evidence.videoTooLarge'
        : 'application.evidence.photoTooLarge',
    );
  }
}

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? i18n.t('application.evidence.kilobytes', {
        size: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
      })
    : i18n.t('application.evidence.megabytes', {
        size: (byteCount / BYTES_PER_MEGABYTE).toFixed(1),
      });
}
