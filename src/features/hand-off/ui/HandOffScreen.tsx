import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePickupQuery} from '@/entities/pickup/model/pickupQueries';
import type {Schemas} from '@/shared/api/apiTypes';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';

import {PickupOverview} from './PickupOverview';
import {RiderCodeStep} from './RiderCodeStep';
import {ScanningStep} from './ScanningStep';

export function HandOffScreen(): ReactNode {
  const {t} = useTranslation();
  const pickupQuery = usePickupQuery();
  const pickup = pickupQuery.data;
  const [hasStarted, setHasStarted] = useState(false);
  // A copy, because the current pickup is gone as soon as the server has finished it.
  const [pickupToFinish, setPickupToFinish] = useState<
    Schemas['Pickup'] | null
  >(null);
  const header = <ScreenHeader title={t('handOff.title')} />;

  // Resumes after a restart, and stays on the scanner if the last scan is then undone.
  if (pickup?.status === 'in_progress' && !hasStarted) {
    setHasStarted(true);
  }

  if (pickupToFinish) {
    return (
      <RiderCodeStep
        header={header}
        pickup={pickupToFinish}
        lockedUntil={pickup?.lockedUntil}
        onBack={() => setPickupToFinish(null)}
      />
    );
  }
  if (pickup === undefined) {
    return <QueryPlaceholderScreen header={header} query={pickupQuery} />;
  }
  if (pickup === null) {
    return (
      <ScreenContainer header={header}>
        <ScrollBody onRefresh={pickupQuery.refetch}>
          <OfflineBanner />
          <StateMessage
            illustration={<ParcelIllustration tone="tertiary" icon="moped" />}
            title={t('handOff.noPickupTitle')}
            message={t('handOff.noPickupMessage')}
          />
        </ScrollBody>
      </ScreenContainer>
    );
  }
  return hasStarted ? (
    <ScanningStep pickup={pickup} onFinish={() => setPickupToFinish(pickup)} />
  ) : (
    <PickupOverview
      header={header}
      pickup={pickup}
      onRefresh={pickupQuery.refetch}
      onStart={() => setHasStarted(true)}
    />
  );
}
