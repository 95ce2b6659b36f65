import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation, useUser} from '@/entities/session/model/profile';
import {saveOpeningHours} from '@/entities/station/api/stationApi';
import {
  hasEnoughOpenDays,
  WEEKDAYS,
  type OpeningHours,
} from '@/entities/station/model/openingHours';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {OpeningHoursEditor} from '@/entities/station/ui/OpeningHoursEditor';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {LeaveGuard} from '@/shared/ui/LeaveGuard';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useToast} from '@/shared/ui/useToast';

export function OpeningHoursScreen(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const station = useStation();
  const isEditable = useUser().role === 'owner' && station.active;
  const canWrite = useCanWrite({isOwnerOnly: true});
  const [editedHours, setEditedHours] = useState<OpeningHours | null>(null);
  const hours = editedHours ?? station.openingHours;
  const saving = useMutation({
    mutationFn: () => saveOpeningHours(hours),
    meta: {invalidates: ['profile']},
    onSuccess: () => showToast({title: t('settings.hoursSaved')}),
  });

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('station.hours.title')} />}
      footer={
        isEditable && (
          <>
            <ErrorBanner message={saving.error?.message} />
            <Button
              label={t('common.save')}
              isDisabled={
                !canWrite || !editedHours || !hasEnoughOpenDays(hours)
              }
              isBusy={saving.isPending}
              onPress={saving.mutate}
            />
          </>
        )
      }>
      <ScrollBody>
        <WriteBlockedBanner isOwnerOnly />
        {isEditable ? (
          <OpeningHoursEditor hours={hours} onChange={setEditedHours} />
        ) : (
          <OpeningHoursTable hours={station.openingHours} />
        )}
      </ScrollBody>
      <LeaveGuard
        hasUnsavedInput={editedHours !== null}
        isSaved={saving.isSuccess}
      />
    </ScreenContainer>
  );
}

function OpeningHoursTable({hours}: {hours: OpeningHours}): ReactNode {
  const {t} = useTranslation();
  return (
    <ListCard>
      {WEEKDAYS.map(day => (
        <KeyValueRow
          key={day}
          label={t(`station.weekday.${day}`)}
          value={
            hours[day]
              ? `${hours[day].open} – ${hours[day].close}`
              : t('station.hours.closed')
          }
        />
      ))}
    </ListCard>
  );
}
