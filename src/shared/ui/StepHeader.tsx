import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {HeaderNote, ScreenHeader} from './ScreenHeader';
import {Row} from './Stack';

interface StepHeaderProps {
  title: string;
  stepIndex: number;
  stepCount: number;
}

export function StepHeader({
  title,
  stepIndex,
  stepCount,
}: StepHeaderProps): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <ScreenHeader
      title={title}
      trailing={
        <HeaderNote
          text={t('common.step', {number: stepIndex + 1, total: stepCount})}
        />
      }>
      <Row gap="xs">
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </Row>
    </ScreenHeader>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    segment: {
      flex: 1,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.headerControl,
    },
    reached: {backgroundColor: colors.accent},
  });
