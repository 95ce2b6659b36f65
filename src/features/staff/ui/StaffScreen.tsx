import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import {useStaffQuery} from '@/entities/station/model/stationQueries';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatPhoneNumber} from '@/shared/lib/phoneNumbers';
import {joinDetails} from '@/shared/lib/text';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryPlaceholder} from '@/shared/ui/QueryPlaceholder';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {RemoveStaffSheet} from './RemoveStaffSheet';

export function StaffScreen({navigation}: ScreenProps<'Staff'>): ReactNode {
  const {t} = useTranslation();
  const isOwner = useUser().role === 'owner';
  const canWrite = useCanWrite({isOwnerOnly: true});
  const staffQuery = useStaffQuery();
  const [memberToRemove, setMemberToRemove] = useState<Schemas['User'] | null>(
    null,
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('settings.staff.title')} />}
      footer={
        isOwner && (
          <Button
            label={t('settings.staff.add')}
            icon="plus"
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('AddStaff')}
          />
        )
      }>
      <ScrollBody onRefresh={staffQuery.refetch}>
        <WriteBlockedBanner isOwnerOnly />
        <ListCard>
          {staffQuery.data?.map(member => (
            <ListRow
              key={member.id}
              title={member.displayName}
              subtitle={joinDetails(
                t(`station.role.${member.role}`),
                formatPhoneNumber(member.phone),
              )}
              leading={
                <Avatar
                  name={member.displayName}
                  tone={member.role === 'owner' ? 'primary' : 'info'}
                />
              }
              trailing={
                canWrite &&
                member.role === 'staff' && (
                  <IconButton
                    icon="account-remove-outline"
                    label={t('settings.staff.remove', {
                      name: member.displayName,
                    })}
                    color="error"
                    onPress={() => setMemberToRemove(member)}
                  />
                )
              }
            />
          )) ?? <QueryPlaceholder query={staffQuery} />}
        </ListCard>
        {isOwner && (
          <Banner
            tone="primary"
            icon="shield-account-outline"
            title={t('settings.staff.aboutTitle')}
            message={t('settings.staff.aboutMessage')}
          />
        )}
      </ScrollBody>
      {memberToRemove && (
        <RemoveStaffSheet
          member={memberToRemove}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </ScreenContainer>
  );
}
