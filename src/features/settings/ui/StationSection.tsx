import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation} from '@/entities/session/model/profile';
import {describeOpenDays} from '@/entities/station/model/openingHours';
import {useStaffQuery} from '@/entities/station/model/stationQueries';
import {describeBankDetails} from '@/entities/wallet/model/bankDetails';
import {useBankAccountQuery} from '@/entities/wallet/model/walletQueries';
import {BankAccountBadge} from '@/entities/wallet/ui/BankAccountBadge';
import {formatMoney} from '@/shared/lib/money';
import {ListCard} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

import {formatRate} from '../model/formatRate';

export function StationSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const station = useStation();
  const {data: account} = useBankAccountQuery();
  const {data: staff} = useStaffQuery();
  const rates = t('settings.rates', {
    rate: formatRate(station.commissionRate),
    fee: formatMoney(station.receiveFee),
  });

  return (
    <>
      <ListCard>
        <ListRow
          title={station.name}
          subtitle={`${station.address}\n${rates}`}
          leading={<IconTile icon="storefront-outline" tone="primary" />}
          onPress={() => navigation.navigate('StationProfile')}
        />
      </ListCard>
      <SectionHeading title={t('settings.stationSection')} />
      <ListCard>
        <ListRow
          title={t('settings.bank.title')}
          subtitle={
            account === null
              ? t('settings.bank.none')
              : account && describeBankDetails(account)
          }
          leading={<IconTile icon="bank-outline" />}
          trailing={
            account ? <BankAccountBadge account={account} /> : undefined
          }
          onPress={() => navigation.navigate('BankAccount')}
        />
        <ListRow
          title={t('station.hours.title')}
          subtitle={describeOpenDays(station.openingHours)}
          leading={<IconTile icon="clock-outline" />}
          onPress={() => navigation.navigate('OpeningHours')}
        />
        <ListRow
          title={t('settings.staff.title')}
          subtitle={staff && t('settings.staff.count', {count: staff.length})}
          leading={<IconTile icon="account-multiple-outline" />}
          onPress={() => navigation.navigate('Staff')}
        />
      </ListCard>
    </>
  );
}
