import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import type {Tone} from '@/shared/theme/colors';
import {Badge} from '@/shared/ui/Badge';

const STATUS_TONES: Record<Schemas['ParcelStatus'], Tone> = {
  booked: 'neutral',
  handed_off: 'tertiary',
  in_transit: 'info',
  delivered: 'primary',
  at_station: 'warning',
  collected: 'primary',
  cancelled: 'error',
  returned: 'error',
};

export function ParcelStatusBadge({
  parcel: {status, shelf},
}: {
  parcel: Schemas['ParcelSummary'];
}): ReactNode {
  const {t} = useTranslation();
  const label =
    status === 'at_station'
      ? t('parcel.onShelf', {shelf})
      : t(`parcel.status.${status}`);
  return <Badge label={label} tone={STATUS_TONES[status]} />;
}
