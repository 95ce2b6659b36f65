import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '@/shared/theme/tokens';

import {Row} from './Stack';
import {Text} from './Text';

export function KeyValueRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Row wrap justify="space-between" accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    rowGap: spacing.xxs,
    alignContent: 'center',
  },
});
