import type {ReactNode} from 'react';
import Svg, {G, Path} from 'react-native-svg';

/** The parcel, drawn in a 100 × 100 box. */
export function ParcelShape({transform}: {transform?: string}): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M50 6 90 28 50 50 10 28Z" fill="#FFD98A" />
      <Path d="M10 28 50 50V96L10 74Z" fill="#FFC043" />
      <Path d="M90 28 50 50V96L90 74Z" fill="#E39B12" />
      <Path d="M25 19.75 35 14.25 75 36.25 65 41.75Z" fill="#FFFFFF" />
      <Path d="M65 41.75 75 36.25V54L65 59.5Z" fill="#FFF1D4" />
    </G>
  );
}

export function Logo({size}: {size: number}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <ParcelShape />
    </Svg>
  );
}
