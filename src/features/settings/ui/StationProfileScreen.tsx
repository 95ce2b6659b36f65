import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation} from '@/entities/session/model/profile';
import {Storefront} from '@/shared/assets/Storefront';
import {formatMoney} from '@/shared/lib/money';
import {Banner} from '@/shared/ui/Banner';
import {ListCard} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column} from '@/shared/ui/Stack';
import {StateMessage} from '@/shared/ui/StateMessage';

import {formatRate} from '../model/formatRate';

export function StationProfileScreen(): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'settings.profile'});
  const station = useStation();
  return (
    <ScreenContainer header={<ScreenHeader title={t('title')} />}>
      <ScrollBody>
        <Column>
          <StateMessage
            illustration={<Storefront width={200} />}
            title={station.name}
            message={station.address}
          />
        </Column>
        <SectionHeading title={t('rates')} />
        <ListCard>
          <KeyValueRow
            label={t('commission')}
            value={formatRate(station.commissionRate)}
          />
          <KeyValueRow
            label={t('receiveFee')}
            value={formatMoney(station.receiveFee)}
          />
        </ListCard>
        <Banner
          tone="info"
          icon="lock-outline"
          title={t('readOnlyTitle')}
          message={t('readOnlyMessage')}
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
