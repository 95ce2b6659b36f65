import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {removeStaffMember} from '@/entities/station/api/stationApi';
import type {Schemas} from '@/shared/api/apiTypes';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

export function RemoveStaffSheet({
  member,
  onClose,
}: {
  member: Schemas['User'];
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const removal = useMutation({
    mutationFn: () => removeStaffMember(member.id),
    meta: {invalidates: ['staff']},
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('settings.staff.removeTitle', {name: member.displayName})}
      message={t('settings.staff.removeMessage')}
      confirmButton={{
        label: t('settings.staff.removeConfirm'),
        tone: 'error',
        isBusy: removal.isPending,
        onPress: removal.mutate,
      }}
      cancelLabel={t('common.cancel')}
      error={removal.error}
      onClose={onClose}
    />
  );
}
