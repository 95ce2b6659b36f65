import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useApplicationQuery} from '@/entities/application/model/applicationQueries';
import {useProfileQuery} from '@/entities/session/model/profile';
import {SignOutSheet} from '@/entities/session/ui/SignOutSheet';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {createDraftFromApplication} from '../model/draft';
import {useDraftStore} from '../model/DraftProvider';
import {DeclinedStatus} from './DeclinedStatus';
import {ReviewStatus} from './ReviewStatus';
import {UnsubmittedStatus} from './UnsubmittedStatus';

export function ApplicationStatusScreen({
  navigation,
}: ScreenProps<'ApplicationStatus'>): ReactNode {
  const {t} = useTranslation();
  const applicationQuery = useApplicationQuery();
  const profileQuery = useProfileQuery();
  const {draft, startDraft, discardDraft} = useStore(useDraftStore());
  const application = applicationQuery.data;
  const status = application?.status ?? (draft ? 'draft' : 'none');
  const isEditable =
    status === 'none' || status === 'draft' || status === 'declined';

  // The application may have been submitted from another phone, or its response lost.
  useEffect(() => {
    if (!isEditable) {
      discardDraft();
    }
  }, [isEditable, discardDraft]);

  function openForm(): void {
    if (application && !draft) {
      startDraft(createDraftFromApplication(application));
    }
    navigation.navigate(
      status === 'none' ? 'PartnerStandards' : 'ApplicationForm',
    );
  }

  if (application === undefined && !draft) {
    return (
      <QueryPlaceholderScreen
        header={<StatusHeader />}
        query={applicationQuery}
      />
    );
  }
  return (
    <ScreenContainer
      header={<StatusHeader />}
      footer={
        isEditable ? (
          <Button
            label={t(`application.${status}.action`)}
            onPress={openForm}
          />
        ) : (
          status === 'approved' && (
            <Button
              label={t('application.progress.openCounter')}
              onPress={profileQuery.refetch}
            />
          )
        )
      }>
      <ScrollBody
        onRefresh={() =>
          Promise.all([applicationQuery.refetch(), profileQuery.refetch()])
        }>
        <OfflineBanner message={t('common.offlineCached')} />
        {(status === 'none' || status === 'draft') && (
          <UnsubmittedStatus status={status} />
        )}
        {application?.status === 'declined' && (
          <DeclinedStatus application={application} />
        )}
        {application && !isEditable && (
          <ReviewStatus application={application} />
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}

function StatusHeader(): ReactNode {
  const {t} = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <ScreenHeader
        title={t('application.title')}
        leading="logo"
        trailing={
          <IconButton
            icon="logout"
            label={t('common.signOut.action')}
            color="onHeader"
            onPress={() => setIsSigningOut(true)}
          />
        }
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
