import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {formatMoney} from '@/shared/lib/money';
import {typography} from '@/shared/theme/tokens';

import {Text, type TextProps} from './Text';

// The mean advance of digits and separators in Roboto Black, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.56;

interface DisplayAmountProps extends Pick<TextProps, 'color' | 'align'> {
  /** Undefined while it loads. */
  amount: number | undefined;
}

/** A large amount that shrinks to stay on one line. */
export function DisplayAmount({
  amount,
  ...textProps
}: DisplayAmountProps): ReactNode {
  const [width, setWidth] = useState(0);
  const text = amount === undefined ? '–' : formatMoney(amount);
  const fittingSize = width
    ? width / (text.length * CHARACTER_WIDTH_RATIO)
    : Infinity;

  return (
    <View
      style={{alignSelf: 'stretch'}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        {...textProps}
        variant="display"
        allowFontScaling={false}
        style={{fontSize: Math.min(typography.display.fontSize, fittingSize)}}>
        {text}
      </Text>
    </View>
  );
}
