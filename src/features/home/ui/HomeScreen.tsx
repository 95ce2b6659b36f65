import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useOrdersQuery,
  type OrderTab,
} from '@/entities/parcel/model/parcelQueries';
import {ParcelRow} from '@/entities/parcel/ui/ParcelRow';
import {useStation} from '@/entities/session/model/profile';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {formatTimeOrDay} from '@/shared/lib/dates';
import type {Period} from '@/shared/lib/periods';
import {IconButton} from '@/shared/ui/IconButton';
import {ListHeader, PagedList} from '@/shared/ui/PagedList';
import {PeriodSelector} from '@/shared/ui/PeriodSelector';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {Row} from '@/shared/ui/Stack';
import {StateMessage} from '@/shared/ui/StateMessage';
import {Text} from '@/shared/ui/Text';

import {CounterActions} from './CounterActions';
import {HomeBalance} from './HomeBalance';
import {OnboardingCard} from './OnboardingCard';
import {OrderTabs} from './OrderTabs';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<Period>('day');
  const [tab, setTab] = useState<OrderTab>('in_progress');
  const ordersQuery = useOrdersQuery(period, tab);
  const offlineMessage =
    ordersQuery.data &&
    t('home.cachedOrders', {time: formatTimeOrDay(ordersQuery.dataUpdatedAt)});

  return (
    <ScreenContainer header={<HomeHeader />}>
      <PagedList
        query={ordersQuery}
        renderRow={parcel => <ParcelRow parcel={parcel} />}
        headerStartsCard
        header={
          <>
            <HomeBalance />
            <CounterActions />
            <ListHeader>
              <WriteBlockedBanner offlineMessage={offlineMessage} />
              <OnboardingCard />
              <Row wrap justify="space-between">
                <Text role="heading" variant="title">
                  {t('home.orders')}
                </Text>
                <PeriodSelector value={period} onChange={setPeriod} />
              </Row>
            </ListHeader>
            <OrderTabs period={period} selectedTab={tab} onSelect={setTab} />
          </>
        }
        emptyState={
          <StateMessage
            title={t(`home.emptyTitle.${tab}`, {
              during: t(`home.during.${period}`),
            })}
            message={t(`home.emptyMessage.${tab}`)}
          />
        }
      />
    </ScreenContainer>
  );
}

function HomeHeader(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={useStation().name}
      leading="menu"
      trailing={
        <IconButton
          icon="magnify"
          label={t('home.search.title')}
          color="onHeader"
          onPress={() => navigation.navigate('Search')}
        />
      }
    />
  );
}
