import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '@/shared/api/apiTypes';
import {spacing} from '@/shared/theme/tokens';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {TimeChip} from '@/shared/ui/TimeChip';
import {Toggle} from '@/shared/ui/Toggle';

import {DEFAULT_DAY_HOURS, type Weekday} from '../model/openingHours';

interface DayHoursRowProps {
  day: Weekday;
  /** null for a closed day. */
  hours: Schemas['DayHours'] | null;
  onChange(hours: Schemas['DayHours'] | null): void;
}

export function DayHoursRow({
  day,
  hours,
  onChange,
}: DayHoursRowProps): ReactNode {
  const {t} = useTranslation();
  const dayName = t(`station.weekday.${day}`);
  return (
    <Column gap="xs" justify="center" style={styles.container}>
      <Row wrap>
        <Toggle
          label={t('station.hours.isOpen', {day: dayName})}
          isOn={hours !== null}
          onChange={isOpen => onChange(isOpen ? DEFAULT_DAY_HOURS : null)}
        />
        <Text variant="rowTitle" style={styles.day}>
          {t(`station.weekdayShort.${day}`)}
        </Text>
        {hours ? (
          <Row gap="xs">
            <TimeChip
              label={t('station.hours.opens', {day: dayName, time: hours.open})}
              time={hours.open}
              onChange={open => onChange({...hours, open})}
            />
            <Text color="textSecondary">–</Text>
            <TimeChip
              label={t('station.hours.closes', {
                day: dayName,
                time: hours.close,
              })}
              time={hours.close}
              onChange={close => onChange({...hours, close})}
            />
          </Row>
        ) : (
          <Text color="textSecondary">{t('station.hours.closed')}</Text>
        )}
      </Row>
      {hours && hours.close <= hours.open && (
        <Text variant="caption" color="textSecondary" align="right">
          {t(
            hours.close === hours.open
              ? 'station.hours.allDay'
              : 'station.hours.overnight',
          )}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {minHeight: 64, paddingVertical: spacing.md},
  day: {flexGrow: 1},
});
