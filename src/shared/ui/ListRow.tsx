import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {sizes, spacing} from '@/shared/theme/tokens';

import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

// Fits a tracking code on one line.
const MIN_TEXT_WIDTH = 92;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  titleLineCount?: number;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  titleLineCount,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
}: ListRowProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const content = (
    <Row style={styles.row}>
      {leading}
      {/* A wide `trailing` moves below the text instead of squeezing it. */}
      <Row fill wrap style={styles.content}>
        <Column style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Text variant="rowTitle" numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, paddingVertical: spacing.md},
  content: {rowGap: spacing.xs},
  text: {flexGrow: 1, flexShrink: 1},
});
