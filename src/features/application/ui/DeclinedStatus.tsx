import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {formatDayAndTime} from '@/shared/lib/dates';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {Row} from '@/shared/ui/Stack';
import {StateMessage} from '@/shared/ui/StateMessage';
import {Text} from '@/shared/ui/Text';

export function DeclinedStatus({
  application,
}: {
  application: Schemas['Application'];
}): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application'});
  return (
    <>
      <StateMessage
        illustration={
          <ParcelIllustration tone="error" icon="exclamation-thick" />
        }
        title={t('declined.title')}
        message={t('declined.message')}
      />
      <Card>
        <Row wrap justify="space-between">
          <Text variant="overline" color="textSecondary">
            {t('declined.note')}
          </Text>
          <Badge label={t('status.declined')} tone="error" />
        </Row>
        <Text>{application.reviewerNote}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDayAndTime(application.decidedAt)}
        </Text>
      </Card>
    </>
  );
}
