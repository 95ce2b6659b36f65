import type {ReactNode} from 'react';
import Svg, {Circle, Ellipse, Path, Rect} from 'react-native-svg';

import {ParcelShape} from './Logo';

const AWNING_STRIPE_COUNT = 7;

export function Storefront({width}: {width: number}): ReactNode {
  return (
    <Svg aria-hidden width={width} height={width * 0.7} viewBox="0 0 240 168">
      <Ellipse
        cx={120}
        cy={156}
        rx={112}
        ry={9}
        fill="#000000"
        opacity={0.12}
      />
      <Rect x={42} y={34} width={156} height={120} rx={6} fill="#FFF8EA" />

      <Rect x={76} y={8} width={88} height={28} rx={9} fill="#13211C" />
      <ParcelShape transform="translate(84 12) scale(0.2)" />
      <Rect x={109} y={16} width={44} height={5} rx={2.5} fill="#FFFFFF" />
      <Rect x={109} y={24} width={28} height={4} rx={2} fill="#FFC043" />

      <Rect x={56} y={86} width={72} height={48} rx={7} fill="#BFE5D7" />
      <Rect x={56} y={122} width={72} height={4} fill="#7CC4AA" />
      <ParcelShape transform="translate(62 96) scale(0.28)" />
      <ParcelShape transform="translate(92 102) scale(0.22)" />

      <Rect x={140} y={86} width={44} height={68} rx={7} fill="#14906E" />
      <Rect x={147} y={94} width={30} height={26} rx={4} fill="#BFE5D7" />
      <Circle cx={149} cy={129} r={2.5} fill="#FFC043" />

      {Array.from({length: AWNING_STRIPE_COUNT}, (_, index) => (
        <Path
          key={index}
          d={`M${43 + 22 * index} 36h22L${55.8 + 25.7 * index} 64a12.85 12.85 0 0 1-25.7 0Z`}
          fill={index % 2 === 0 ? '#1FAE86' : '#E1F1EA'}
        />
      ))}

      <ParcelShape transform="translate(180 112) scale(0.5)" />
      <ParcelShape transform="translate(14 126) scale(0.36)" />
    </Svg>
  );
}
