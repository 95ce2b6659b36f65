import dayjs from 'dayjs';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useDevice} from '@/shared/device/DeviceContext';
import {addDays, DAY_FORMAT, formatDate, getToday} from '@/shared/lib/dates';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, sizes} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

export function DayStepper({
  day,
  onChange,
}: {
  day: string;
  onChange(day: string): void;
}): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {DateTimePicker} = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const today = getToday();
  const label =
    day === today ? t('common.today') : formatDate(day, 'ddd D MMM');

  function confirmDay(value: Date): void {
    setIsPicking(false);
    onChange(dayjs(value).format(DAY_FORMAT));
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('daySummary.previousDay')}
        color="onHeader"
        onPress={() => onChange(addDays(day, -1))}
      />
      <Touchable
        aria-label={label}
        accessibilityHint={t('daySummary.pickDay')}
        style={styles.day}
        onPress={() => setIsPicking(true)}>
        <Row gap="sm" justify="center">
          <Icon name="calendar-outline" size={20} color="onHeader" />
          <Text variant="button" color="onHeader">
            {label}
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('daySummary.nextDay')}
        color="onHeader"
        isDisabled={day === today}
        onPress={() => onChange(addDays(day, 1))}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          value={dayjs(day).toDate()}
          maximumDate={dayjs(today).toDate()}
          onConfirm={confirmDay}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    stepper: {
      gap: 0,
      borderRadius: radii.control,
      backgroundColor: colors.headerControl,
    },
    day: {flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget},
  });
