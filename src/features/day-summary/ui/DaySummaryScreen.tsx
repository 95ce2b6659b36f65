import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {fetchDaySummary} from '@/entities/parcel/api/parcelApi';
import {useStation} from '@/entities/session/model/profile';
import type {Schemas} from '@/shared/api/apiTypes';
import {useScreenQuery} from '@/shared/api/queries';
import {useDevice} from '@/shared/device/DeviceContext';
import {formatDate, getToday} from '@/shared/lib/dates';
import {joinDetails} from '@/shared/lib/text';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {QueryPlaceholder} from '@/shared/ui/QueryPlaceholder';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column, Row} from '@/shared/ui/Stack';
import {StatCard} from '@/shared/ui/StatCard';

import {
  buildSummarySections,
  formatSummaryText,
} from '../model/summarySections';
import {DayStepper} from './DayStepper';

export function DaySummaryScreen(): ReactNode {
  const {t} = useTranslation();
  const {shareSheet} = useDevice();
  const station = useStation();
  // null follows the current day, also past midnight.
  const [pastDay, setPastDay] = useState<string | null>(null);
  const day = pastDay ?? getToday();
  const summaryQuery = useScreenQuery({
    queryKey: ['parcels', 'day-summary', day],
    queryFn: () => fetchDaySummary(day),
  });
  const summary = summaryQuery.data;
  const heading = joinDetails(station.name, formatDate(day, 'ddd D MMM YYYY'));

  return (
    <ScreenContainer
      header={
        <ScreenHeader title={t('daySummary.title')} leading="menu">
          <DayStepper
            day={day}
            onChange={nextDay =>
              setPastDay(nextDay < getToday() ? nextDay : null)
            }
          />
        </ScreenHeader>
      }
      footer={
        summary && (
          <Button
            label={t('daySummary.share')}
            icon="share-variant-outline"
            onPress={() =>
              shareSheet.shareText(formatSummaryText(heading, summary))
            }
          />
        )
      }>
      <ScrollBody onRefresh={summaryQuery.refetch}>
        <OfflineBanner />
        {summary ? (
          <SummarySections summary={summary} />
        ) : (
          <ListCard>
            <QueryPlaceholder query={summaryQuery} />
          </ListCard>
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}

function SummarySections({
  summary,
}: {
  summary: Schemas['DaySummary'];
}): ReactNode {
  const {cash, earnings, parcels} = buildSummarySections(summary);
  return (
    <>
      <SectionHeading title={cash.title} />
      <ListCard>
        {cash.lines.map((line, index) => (
          <KeyValueRow key={index} {...line} />
        ))}
      </ListCard>
      {[earnings, parcels].map(({title, lines}) => (
        <Column key={title} gap="md">
          <SectionHeading title={title} />
          <Row wrap align="stretch">
            {lines.map(line => (
              <StatCard key={line.label} {...line} />
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}
