import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, spacing} from '@/shared/theme/tokens';

export function Card({style, ...props}: ViewProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

/** A card of rows with dividers between them. */
export function ListCard({children}: PropsWithChildren): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card that a virtualized list draws row by row. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{isFirst: boolean; isLast: boolean}>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.surface,
        styles.segment,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    surface: {
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    openTop: {
      borderTopWidth: 0,
      borderTopLeftRadius: 0,
      borderTopRightRadius: 0,
    },
    openBottom: {
      borderBottomWidth: 0,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
    },
    padded: {gap: spacing.md, paddingVertical: spacing.lg},
    segment: {marginHorizontal: spacing.lg},
    divider: {height: 1, backgroundColor: colors.divider},
  });
