import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';

import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';

const MARKERS = {
  done: {name: 'check-circle', color: 'primary'},
  current: {name: 'record-circle-outline', color: 'primary'},
  upcoming: {name: 'circle-outline', color: 'outline'},
  stopped: {name: 'close-circle', color: 'error'},
} as const;

export interface TimelineStep {
  title: string;
  subtitle?: string;
  state: keyof typeof MARKERS;
}

export function Timeline({steps}: {steps: TimelineStep[]}): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View>
      {steps.map(({title, subtitle, state}, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} align="stretch" accessible>
            <Column align="center" gap="xxs">
              <Icon {...MARKERS[state]} size={22} />
              {hasNextStep && (
                <View
                  style={[styles.line, state === 'done' && styles.doneLine]}
                />
              )}
            </Column>
            <Column fill style={hasNextStep && styles.spaced}>
              <Text
                variant="rowTitle"
                color={state === 'upcoming' ? 'textSecondary' : 'textPrimary'}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    line: {
      flex: 1,
      width: 2,
      marginBottom: spacing.xxs,
      backgroundColor: colors.divider,
    },
    doneLine: {backgroundColor: colors.primary},
    spaced: {paddingBottom: spacing.md},
  });
