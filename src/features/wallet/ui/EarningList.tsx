import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useEarningsQuery} from '@/entities/wallet/model/walletQueries';
import type {Period} from '@/shared/lib/periods';
import {Card} from '@/shared/ui/Card';
import {ListHeader, PagedList} from '@/shared/ui/PagedList';
import {PeriodSelector} from '@/shared/ui/PeriodSelector';
import {StateMessage} from '@/shared/ui/StateMessage';

import {EarningChart} from './EarningChart';
import {EarningRow} from './EarningRow';

/** `children` scroll above the chart. */
export function EarningList({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<Period>('week');
  return (
    <PagedList
      query={useEarningsQuery(period)}
      renderRow={earning => <EarningRow earning={earning} />}
      header={
        <ListHeader>
          {children}
          <Card>
            <PeriodSelector value={period} onChange={setPeriod} />
            <EarningChart period={period} />
          </Card>
        </ListHeader>
      }
      emptyState={
        <StateMessage
          title={t('wallet.noEarningsTitle')}
          message={t('wallet.noEarningsMessage')}
        />
      }
    />
  );
}
