import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation} from '@/entities/session/model/profile';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Card, ListCard} from '@/shared/ui/Card';
import {DisplayAmount} from '@/shared/ui/DisplayAmount';
import {SectionHeading} from '@/shared/ui/Headings';
import {IconTile} from '@/shared/ui/IconTile';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {ListRow} from '@/shared/ui/ListRow';
import {Column} from '@/shared/ui/Stack';

export function QuoteSummary({quote}: {quote: Schemas['Quote']}): ReactNode {
  const {t} = useTranslation();
  const station = useStation();
  return (
    <>
      <Card>
        <Column gap="xs" align="center">
          <SectionHeading title={t('send.quote.customerPays')} />
          <DisplayAmount amount={quote.price} align="center" />
          <Badge
            label={t('send.quote.youEarn', {
              amount: formatMoney(quote.commission),
            })}
            tone="primary"
          />
        </Column>
      </Card>
      {quote.insuredAmount < quote.declaredValue && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          title={t('send.quote.cappedTitle', {
            limit: formatMoney(quote.insuranceLimit),
          })}
          message={t('send.quote.cappedMessage', {
            value: formatMoney(quote.declaredValue),
          })}
        />
      )}
      {quote.declaredValue === 0 && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          title={t('send.quote.zeroTitle')}
          message={t('send.quote.zeroMessage')}
        />
      )}
      <ListCard>
        <ListRow
          title={quote.senderName}
          subtitle={t('send.quote.from', {station: station.name})}
          leading={<IconTile icon="storefront-outline" />}
        />
        <ListRow
          title={quote.recipientName}
          subtitle={quote.destination}
          leading={<IconTile icon="map-marker-outline" tone="primary" />}
        />
      </ListCard>
      <ListCard>
        <KeyValueRow
          label={t(`send.quote.${quote.zone}`, {sizeBand: quote.sizeBand})}
          value={formatMoney(quote.basePrice)}
        />
        <KeyValueRow
          label={t('send.quote.weight', {weightKg: quote.weightKg})}
          value={formatMoney(quote.weightPrice)}
        />
        <KeyValueRow
          label={t('parcel.detail.insuredFor')}
          value={formatMoney(quote.insuredAmount)}
        />
      </ListCard>
    </>
  );
}
