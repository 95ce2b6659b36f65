import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useLabelActions} from '@/entities/parcel/model/useLabelActions';
import {ParcelLabel} from '@/entities/parcel/ui/ParcelLabel';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {Button, TextButton} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

export function BookedStep({parcel}: {parcel: Schemas['Parcel']}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {labelRef, printLabel, shareLabel, copyTrackingCode} = useLabelActions(
    parcel.trackingCode,
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('send.title')} leading="close" />}
      footer={
        <>
          <Row gap="sm">
            <Button
              fill
              label={t('common.share')}
              icon="share-variant-outline"
              tone="primary"
              onPress={shareLabel}
            />
            <Button
              fill
              label={t('parcel.label.print')}
              icon="printer-outline"
              onPress={printLabel}
            />
          </Row>
          <TextButton label={t('common.done')} onPress={navigation.goBack} />
        </>
      }>
      <ScrollBody>
        <Column gap="xxs" align="center">
          <Icon name="check-circle" size={52} color="primary" />
          <Text role="heading" variant="headline">
            {t('send.bookedTitle')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('send.bookedMessage', {
              amount: formatMoney(parcel.earning.amount),
            })}
          </Text>
        </Column>
        <ParcelLabel ref={labelRef} parcel={parcel} />
        <TextButton
          label={t('parcel.trackingCode.copy')}
          icon="content-copy"
          onPress={copyTrackingCode}
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
