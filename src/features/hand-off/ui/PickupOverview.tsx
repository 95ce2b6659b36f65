import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatDayAndTime} from '@/shared/lib/dates';
import {Avatar} from '@/shared/ui/Avatar';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {CallButton} from '@/shared/ui/CallButton';
import {Card} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {PickupParcelList} from './PickupParcelList';

interface PickupOverviewProps {
  header: ReactNode;
  pickup: Schemas['Pickup'];
  onRefresh(): Promise<unknown>;
  onStart(): void;
}

export function PickupOverview({
  header,
  pickup,
  onRefresh,
  onStart,
}: PickupOverviewProps): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('handOff.start')}
          icon="qrcode-scan"
          isDisabled={!canWrite}
          onPress={onStart}
        />
      }>
      <ScrollBody onRefresh={onRefresh}>
        <WriteBlockedBanner />
        <Card>
          <Row>
            <Avatar name={pickup.riderName} tone="tertiary" size={56} />
            <Column fill>
              <Text variant="overline" color="textSecondary">
                {t('handOff.yourRider')}
              </Text>
              <Text variant="title">{pickup.riderName}</Text>
            </Column>
            <CallButton name={pickup.riderName} phone={pickup.riderPhone} />
          </Row>
          <Banner
            tone="tertiary"
            icon="clock-outline"
            title={t('handOff.pickupTime', {
              time: formatDayAndTime(pickup.scheduledFor),
            })}
          />
        </Card>
        <SectionHeading
          title={t('handOff.parcelCount', {count: pickup.parcels.length})}
        />
        <PickupParcelList parcels={pickup.parcels} />
      </ScrollBody>
    </ScreenContainer>
  );
}
