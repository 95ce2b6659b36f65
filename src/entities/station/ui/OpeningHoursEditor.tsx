import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorBanner} from '@/shared/ui/Banner';
import {TextButton} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';

import {
  copyToOpenDays,
  getOpenDays,
  hasEnoughOpenDays,
  WEEKDAYS,
  type OpeningHours,
} from '../model/openingHours';
import {DayHoursRow} from './DayHoursRow';

interface OpeningHoursEditorProps {
  hours: OpeningHours;
  onChange(hours: OpeningHours): void;
}

export function OpeningHoursEditor({
  hours,
  onChange,
}: OpeningHoursEditorProps): ReactNode {
  const {t} = useTranslation();
  const [firstOpenDay] = getOpenDays(hours);
  return (
    <>
      <ListCard>
        {WEEKDAYS.map(day => (
          <DayHoursRow
            key={day}
            day={day}
            hours={hours[day]}
            onChange={dayHours => onChange({...hours, [day]: dayHours})}
          />
        ))}
      </ListCard>
      {!hasEnoughOpenDays(hours) && (
        <ErrorBanner message={t('station.hours.tooFewDays')} />
      )}
      {firstOpenDay && (
        <TextButton
          icon="content-copy"
          label={t('station.hours.copy', {
            day: t(`station.weekday.${firstOpenDay}`),
          })}
          onPress={() => onChange(copyToOpenDays(hours, firstOpenDay))}
        />
      )}
    </>
  );
}
