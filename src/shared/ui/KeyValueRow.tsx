import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '@/shared/theme/tokens';

import {Row} from './Stack';
import {Text} from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function KeyValueRow({
  label,
  value,
  isTotal,
}: KeyValueRowProps): ReactNode {
  return (
    <Row wrap justify="space-between" accessible style={styles.row}>
      {isTotal ? (
        <Text variant="title">{label}</Text>
      ) : (
        <Text color="textSecondary">{label}</Text>
      )}
      <Text variant={isTotal ? 'title' : 'rowTitle'}>{value}</Text>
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
