import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '@/shared/api/apiTypes';
import {Logo} from '@/shared/assets/Logo';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, spacing} from '@/shared/theme/tokens';
import {Field} from '@/shared/ui/Field';
import {Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const OPTIONS = [
  {sizeBand: 'S', pictureSize: 34},
  {sizeBand: 'M', pictureSize: 46},
  {sizeBand: 'L', pictureSize: 58},
] as const;

interface SizePickerProps {
  value: Schemas['SizeBand'];
  onChange(sizeBand: Schemas['SizeBand']): void;
}

export function SizePicker({value, onChange}: SizePickerProps): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Field label={t('send.size')}>
      <Row role="radiogroup" gap="sm" align="stretch">
        {OPTIONS.map(({sizeBand, pictureSize}) => (
          <Touchable
            key={sizeBand}
            role="radio"
            aria-checked={sizeBand === value}
            style={[styles.option, sizeBand === value && styles.selected]}
            onPress={() => onChange(sizeBand)}>
            <Logo size={pictureSize} />
            <Text variant="title">{sizeBand}</Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`send.sizeExample.${sizeBand}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    option: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: 1,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderRadius: radii.action,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    selected: {
      paddingHorizontal: 0,
      paddingVertical: spacing.md - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
