import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useLabelActions} from '@/entities/parcel/model/useLabelActions';
import {ParcelLabel} from '@/entities/parcel/ui/ParcelLabel';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {IconButton} from '@/shared/ui/IconButton';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Timeline} from '@/shared/ui/Timeline';

import {buildTimeline} from '../model/buildTimeline';
import {CancelBookingButton} from './CancelBookingButton';
import {ParcelFacts} from './ParcelFacts';
import {ParcelHeadline} from './ParcelHeadline';
import {ShelvedParcelActions} from './ShelvedParcelActions';

interface ParcelDetailProps {
  parcel: Schemas['Parcel'];
  onRefresh(): Promise<unknown>;
}

export function ParcelDetail({
  parcel,
  onRefresh,
}: ParcelDetailProps): ReactNode {
  const {t} = useTranslation();
  const {labelRef, printLabel, shareLabel, copyTrackingCode} = useLabelActions(
    parcel.trackingCode,
  );
  const hasLabel = parcel.direction === 'send' && parcel.status !== 'cancelled';
  const labelButtons = hasLabel && (
    <>
      <IconButton
        icon="printer-outline"
        label={t('parcel.label.print')}
        color="onHeader"
        onPress={printLabel}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('parcel.label.share')}
        color="onHeader"
        onPress={shareLabel}
      />
    </>
  );

  return (
    <ScreenContainer
      header={
        <ScreenHeader title={t('parcel.title')} trailing={labelButtons}>
          <ParcelHeadline parcel={parcel} onCopy={copyTrackingCode} />
        </ScreenHeader>
      }
      footer={
        parcel.status === 'booked' ? (
          <CancelBookingButton parcel={parcel} />
        ) : (
          parcel.shelf !== '' && <ShelvedParcelActions parcel={parcel} />
        )
      }>
      <ScrollBody onRefresh={onRefresh}>
        <WriteBlockedBanner offlineMessage={t('common.offlineCached')} />
        {parcel.status === 'cancelled' && (
          <Banner
            tone="error"
            icon="cash-refund"
            title={t('parcel.detail.cancelledTitle')}
            message={t('parcel.detail.cancelledMessage', {
              price: formatMoney(parcel.price),
            })}
          />
        )}
        <Card>
          <Timeline steps={buildTimeline(parcel)} />
        </Card>
        <ParcelFacts parcel={parcel} />
        {hasLabel && (
          <>
            <SectionHeading title={t('parcel.detail.label')} />
            <ParcelLabel ref={labelRef} parcel={parcel} />
          </>
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}
