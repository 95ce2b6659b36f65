import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useParcelSearchQuery} from '@/entities/parcel/model/parcelQueries';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';

import {WaitingParcelRow} from './WaitingParcelRow';

export function CollectedStep({
  parcel,
}: {
  parcel: Schemas['Parcel'];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: matches = []} = useParcelSearchQuery({
    status: 'at_station',
    q: parcel.recipientPhone,
  });
  // The search also matches parcels that this number sent.
  const otherParcels = matches.filter(
    match =>
      match.id !== parcel.id && match.recipientPhone === parcel.recipientPhone,
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('collect.title')} leading="close" />}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.navigate('Station', undefined, {pop: true})}
        />
      }>
      <ScrollBody>
        <StateMessage
          illustration={<ParcelIllustration tone="primary" icon="check-bold" />}
          title={t('collect.collectedTitle')}
          message={t('collect.collectedMessage', {
            trackingCode: parcel.trackingCode,
            name: parcel.recipientName,
          })}>
          <Badge
            label={t('wallet.addedToBalance', {
              amount: formatMoney(parcel.earning.amount),
            })}
            tone="primary"
          />
        </StateMessage>
        {otherParcels.length > 0 && (
          <>
            <SectionHeading title={t('collect.alsoWaiting')} />
            <ListCard>
              {otherParcels.map(otherParcel => (
                <WaitingParcelRow key={otherParcel.id} parcel={otherParcel} />
              ))}
            </ListCard>
          </>
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}
