import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ShelfTile} from '@/entities/parcel/ui/ShelfTile';
import type {Schemas} from '@/shared/api/apiTypes';
import {maskNumber} from '@/shared/lib/text';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

/** The newest scan. `children` is the shelf picker. */
export function ReceivedCard({
  result: {parcel, isRepeat},
  children,
}: PropsWithChildren<{result: Schemas['ReceiveResult']}>): ReactNode {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const tone = isRepeat ? 'warning' : 'primary';

  return (
    <Card style={{borderWidth: 2, borderColor: colors[tone]}}>
      <Row aria-live="polite">
        <Column fill gap="xxs" align="flex-start">
          <Badge
            label={
              isRepeat
                ? t('receive.repeated', {shelf: parcel.shelf})
                : t('receive.received')
            }
            tone={tone}
          />
          <Text variant="title" numberOfLines={2}>
            {parcel.recipientName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {parcel.trackingCode}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('receive.codeSent', {phone: maskNumber(parcel.recipientPhone)})}
          </Text>
        </Column>
        <ShelfTile shelf={parcel.shelf} isLarge />
      </Row>
      <Field label={t('receive.moveHint')}>{children}</Field>
    </Card>
  );
}
