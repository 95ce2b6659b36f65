import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '@/shared/theme/tokens';

import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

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
  const content = (
    <Row style={styles.row}>
      {leading}
      <Column fill>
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
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, paddingVertical: spacing.md},
});
