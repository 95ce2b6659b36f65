import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {collectParcel} from '@/entities/parcel/api/parcelApi';
import {useParcelMutation} from '@/entities/parcel/model/parcelQueries';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatDuration, formatTime} from '@/shared/lib/dates';
import {useSecondsUntil} from '@/shared/lib/useSecondsUntil';
import {Button} from '@/shared/ui/Button';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';

import {CollectedStep} from './CollectedStep';
import {CollectionCodeStep} from './CollectionCodeStep';
import {RecipientCard} from './RecipientCard';

export function Collection({
  header,
  parcel,
}: {
  header: ReactNode;
  parcel: Schemas['Parcel'];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const collection = useParcelMutation(collectParcel);
  const lockSeconds = useSecondsUntil(parcel.lockedUntil);
  const isWaiting = parcel.status === 'at_station';
  // A refetch can show this request's effect before its response arrives, or after it was lost.
  const isUnanswered =
    collection.isPending || hasErrorCode(collection.error, 'unreachable');

  // The lock screen replaces the refusal, which must not reappear when the lock ends.
  useEffect(() => {
    if (lockSeconds > 0 && collection.isError) {
      collection.reset();
    }
  }, [lockSeconds, collection]);

  if (collection.isSuccess) {
    return <CollectedStep parcel={collection.data} />;
  }
  if (isUnanswered || (isWaiting && lockSeconds === 0)) {
    return (
      <CollectionCodeStep
        header={header}
        parcel={parcel}
        collection={collection}
      />
    );
  }
  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('collect.backToSearch')}
          tone="primary"
          onPress={navigation.goBack}
        />
      }>
      <ScrollBody>
        <RecipientCard parcel={parcel} />
        {isWaiting ? (
          <StateMessage
            illustration={<ParcelIllustration tone="error" icon="lock" />}
            title={t('collect.lockedTitle', {
              time: formatDuration(lockSeconds),
            })}
            message={t('collect.lockedMessage', {
              time: formatTime(parcel.lockedUntil),
            })}
          />
        ) : (
          <StateMessage
            illustration={
              <ParcelIllustration tone="warning" icon="exclamation-thick" />
            }
            title={t('collect.goneTitle')}
            message={t('collect.goneMessage', {
              trackingCode: parcel.trackingCode,
              status: t(`parcel.status.${parcel.status}`),
            })}
          />
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}
