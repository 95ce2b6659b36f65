import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {formatDay} from '@/shared/lib/dates';
import {formatMoney} from '@/shared/lib/money';
import {formatPhoneNumber} from '@/shared/lib/phoneNumbers';
import {joinDetails} from '@/shared/lib/text';
import {CallButton} from '@/shared/ui/CallButton';
import {ListCard} from '@/shared/ui/Card';
import {KeyValueRow} from '@/shared/ui/KeyValueRow';
import {ListRow} from '@/shared/ui/ListRow';
import {Row} from '@/shared/ui/Stack';
import {StatCard} from '@/shared/ui/StatCard';

export function ParcelFacts({parcel}: {parcel: Schemas['Parcel']}): ReactNode {
  const {t} = useTranslation();
  const {earning, sizeBand, weightKg} = parcel;
  return (
    <>
      <Row wrap align="stretch">
        <StatCard
          label={t(`parcel.detail.earning.${earning.state}`)}
          value={formatMoney(earning.amount)}
        />
        <StatCard
          label={t('parcel.detail.insuredFor')}
          value={formatMoney(parcel.insuredAmount)}
        />
      </Row>
      <ListCard>
        <PersonRow
          label={t('send.sender.title')}
          name={parcel.senderName}
          phone={parcel.senderPhone}
        />
        <PersonRow
          label={t('send.recipient.title')}
          name={parcel.recipientName}
          phone={parcel.recipientPhone}
        />
      </ListCard>
      <ListCard>
        <KeyValueRow label={t('send.contents')} value={parcel.contents} />
        <KeyValueRow
          label={t('parcel.detail.sizeAndWeight')}
          value={t('parcel.sizeAndWeight', {sizeBand, weightKg})}
        />
        {parcel.direction === 'send' && (
          <KeyValueRow
            label={t('parcel.detail.price')}
            value={formatMoney(parcel.price)}
          />
        )}
        <KeyValueRow
          label={t('send.declaredValue')}
          value={formatMoney(parcel.declaredValue)}
        />
        <KeyValueRow
          label={t('parcel.detail.destination')}
          value={parcel.destination}
        />
        {parcel.status === 'at_station' && (
          <KeyValueRow
            label={t('parcel.detail.collectBy')}
            value={formatDay(parcel.collectBy)}
          />
        )}
      </ListCard>
    </>
  );
}

function PersonRow({
  label,
  name,
  phone,
}: {
  label: string;
  name: string;
  phone: string;
}): ReactNode {
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(label, formatPhoneNumber(phone))}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}
