import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from './Card';
import {Text} from './Text';

/** Shares a wrapping Row with others, and takes a whole line when its value is long. */
export function StatCard({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, minWidth: '47%', gap: 0},
});
