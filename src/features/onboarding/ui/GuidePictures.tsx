import type {PropsWithChildren, ReactNode} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {ParcelShape} from '@/shared/assets/Logo';
import {lightColors, type ColorName} from '@/shared/theme/colors';
import {useThemeColors} from '@/shared/theme/ThemeProvider';

// Artwork keeps its colours in both themes, like the storefront.
const {
  accent,
  card: white,
  divider,
  header,
  info,
  primary,
  tertiary,
  textPrimary: ink,
} = lightColors;
const FURNITURE_COLOR = '#14906E';
const SKIN_COLOR = '#8A5A3B';

function Scene({
  backdrop,
  children,
}: PropsWithChildren<{backdrop: ColorName}>): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={264} height={176} viewBox="0 0 240 160">
      <Rect width={240} height={160} rx={80} fill={colors[backdrop]} />
      {children}
    </Svg>
  );
}

export function PhonePicture(): ReactNode {
  return (
    <Scene backdrop="primaryContainer">
      <Rect x={82} y={10} width={76} height={140} rx={13} fill={ink} />
      <Rect x={86} y={14} width={68} height={132} rx={9} fill={white} />
      <Path d="M86 23a9 9 0 0 1 9-9h50a9 9 0 0 1 9 9v25H86Z" fill={header} />
      <Rect x={93} y={30} width={34} height={8} rx={4} fill={white} />
      {[primary, info, accent, tertiary].map((color, index) => (
        <Rect
          key={color}
          x={91 + 15 * index}
          y={54}
          width={13}
          height={13}
          rx={4}
          fill={color}
        />
      ))}
      {[78, 94, 110, 126].map(y => (
        <Rect
          key={y}
          x={92}
          y={y}
          width={56}
          height={9}
          rx={4.5}
          fill={divider}
        />
      ))}
      <ParcelShape transform="translate(26 74) scale(0.48)" />
      <ParcelShape transform="translate(166 42) scale(0.42)" />
    </Scene>
  );
}

export function ShelfPicture(): ReactNode {
  return (
    <Scene backdrop="infoContainer">
      <Path
        d="M54 22v120M186 22v120M54 74h132M54 130h132"
        stroke={FURNITURE_COLOR}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <ParcelShape transform="translate(62 30) scale(0.42)" />
      <ParcelShape transform="translate(104 40) scale(0.32)" />
      <ParcelShape transform="translate(138 32) scale(0.4)" />
      <ParcelShape transform="translate(64 84) scale(0.45)" />
      <ParcelShape transform="translate(110 94) scale(0.34)" />
      <Path
        d="M172 110v-8a11 11 0 0 1 22 0v8"
        fill="none"
        stroke={info}
        strokeWidth={5}
      />
      <Rect x={164} y={108} width={38} height={30} rx={8} fill={info} />
      <Circle cx={183} cy={123} r={4} fill={white} />
    </Scene>
  );
}

export function CounterPicture(): ReactNode {
  return (
    <Scene backdrop="warningContainer">
      <Circle cx={68} cy={58} r={17} fill={SKIN_COLOR} />
      <Path d="M51 56a17 17 0 1 1 34 0c-9-10-25-10-34 0Z" fill={ink} />
      <Path d="M38 118v-10a30 30 0 0 1 60 0v10Z" fill={tertiary} />
      <Rect x={98} y={22} width={94} height={30} rx={15} fill={white} />
      {[115, 127, 139, 151, 163, 175].map(x => (
        <Circle key={x} cx={x} cy={37} r={3.5} fill={primary} />
      ))}
      <ParcelShape transform="translate(122 62) scale(0.56)" />
      <Rect x={30} y={114} width={180} height={10} rx={5} fill={header} />
      <Rect x={46} y={124} width={148} height={20} fill={FURNITURE_COLOR} />
    </Scene>
  );
}
