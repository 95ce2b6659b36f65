import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {countDaysSince} from '@/shared/lib/dates';
import {Badge} from '@/shared/ui/Badge';

const RETURN_WARNING_DAY_COUNT = 3;

/** How long a parcel has waited for collection, or how soon it is returned. */
export function ParcelAgeBadge({
  parcel,
}: {
  parcel: Schemas['ParcelSummary'];
}): ReactNode {
  const {t} = useTranslation();
  const remainingDayCount = -countDaysSince(parcel.collectBy);
  if (remainingDayCount <= RETURN_WARNING_DAY_COUNT) {
    const label =
      remainingDayCount > 0
        ? t('parcel.returnsIn', {count: remainingDayCount})
        : t('parcel.lastDay');
    return <Badge label={label} tone="error" />;
  }
  const ageInDays = countDaysSince(parcel.createdAt);
  return (
    <Badge
      label={
        ageInDays > 0 ? t('parcel.age', {count: ageInDays}) : t('common.today')
      }
      tone="neutral"
    />
  );
}
