import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useTrackingCodeInput} from '@/entities/parcel/model/useTrackingCodeInput';
import {TrackingCodeField} from '@/entities/parcel/ui/TrackingCodeField';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {CameraOffCard} from '@/shared/camera/CameraOffCard';
import {Scanner} from '@/shared/camera/Scanner';
import {useCamera} from '@/shared/camera/useCamera';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {PageHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {useReceiveSession} from '../model/useReceiveSession';
import {EarlierParcels} from './EarlierParcels';
import {ReceivedCard} from './ReceivedCard';
import {RefusedScans} from './RefusedScans';
import {ShelfPicker} from './ShelfPicker';

export function ReceiveCounter({
  header,
  shelfLabels,
}: {
  header: ReactNode;
  shelfLabels: string[];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const camera = useCamera({isPaused: !canWrite});
  const session = useReceiveSession(shelfLabels[0] ?? '');
  const input = useTrackingCodeInput(session.submitScan);
  const [latestResult, ...earlierResults] = session.results;

  const readyHint = t(latestResult ? 'receive.nextHint' : 'receive.scanHint');
  const shelfPicker = (
    <ShelfPicker
      labels={shelfLabels}
      selectedLabel={session.shelf}
      onSelect={session.selectShelf}
    />
  );
  const isTyping = input.text !== '' || (!camera.isAvailable && !latestResult);
  const footer = isTyping ? (
    <Button
      label={t('receive.submit')}
      isDisabled={!canWrite || !input.text}
      onPress={input.submitText}
    />
  ) : (
    latestResult && (
      <Button
        label={t('receive.done', {count: session.results.length})}
        onPress={navigation.goBack}
      />
    )
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      <Scanner
        camera={camera}
        hint={session.isChecking ? t('common.checking') : readyHint}
        outcome={session.lastOutcome}
        onScan={session.submitScan}
      />
      <ScrollBody>
        <WriteBlockedBanner />
        <CameraOffCard
          camera={camera}
          alternative={t('parcel.trackingCode.canType')}
        />
        <TrackingCodeField input={input} hasViewfinder={camera.isAvailable} />
        <RefusedScans
          refusals={session.refusals}
          onRetry={session.submitScan}
          onDismiss={session.dismissRefusal}
        />
        <ErrorBanner message={session.moveError?.message} />
        {latestResult ? (
          <ReceivedCard result={latestResult}>{shelfPicker}</ReceivedCard>
        ) : (
          <Card>
            <PageHeading
              variant="title"
              title={t('parcel.shelves.shelf')}
              subtitle={t('receive.shelfHint')}
            />
            {shelfPicker}
          </Card>
        )}
        <EarlierParcels results={earlierResults} />
      </ScrollBody>
    </ScreenContainer>
  );
}
