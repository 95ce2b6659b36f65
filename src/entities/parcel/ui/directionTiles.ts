/** The icon and tone of each direction, wherever a send or a receive is shown. */
export const DIRECTION_TILES = {
  send: {icon: 'package-up', tone: 'primary'},
  receive: {icon: 'package-down', tone: 'info'},
} as const;
