import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {useStation} from '@/entities/session/model/profile';
import type {Schemas} from '@/shared/api/apiTypes';
import {useDevice} from '@/shared/device/DeviceContext';
import type {Snapshot} from '@/shared/device/DeviceServices';
import {formatPhoneNumber} from '@/shared/lib/phoneNumbers';
import {joinDetails} from '@/shared/lib/text';
import {fixedColors} from '@/shared/theme/colors';
import {spacing} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Stack';
import {Text, type TextProps} from '@/shared/ui/Text';

const QR_CODE_SIZE = 136;

/** Black on white in both themes. It omits the contents and the declared value. */
export function ParcelLabel({
  parcel,
  ref,
}: {
  parcel: Schemas['Parcel'];
  ref: Ref<Snapshot>;
}): ReactNode {
  const {t} = useTranslation();
  const {SnapshotView} = useDevice();
  const station = useStation();
  const {trackingCode, sizeBand, weightKg} = parcel;

  return (
    <Card
      aria-label={t('parcel.label.description', {trackingCode})}
      style={styles.paper}>
      <SnapshotView ref={ref}>
        <View style={styles.paper}>
          <Row justify="space-between">
            <LabelText variant="button">{t('parcel.label.brand')}</LabelText>
            <LabelText variant="button">
              {t('parcel.sizeAndWeight', {sizeBand, weightKg})}
            </LabelText>
          </Row>
          <Column gap="md" align="center" style={styles.code}>
            <QRCode value={trackingCode} size={QR_CODE_SIZE} ecl="Q" />
            <LabelText variant="headline" style={styles.trackingCode}>
              {trackingCode}
            </LabelText>
          </Column>
          <LabelText variant="caption">{t('parcel.label.to')}</LabelText>
          <LabelText variant="title">{parcel.recipientName}</LabelText>
          <LabelText variant="rowTitle">
            {formatPhoneNumber(parcel.recipientPhone)}
          </LabelText>
          <LabelText variant="rowTitle">{parcel.destination}</LabelText>
          <LabelText variant="label" style={styles.sender}>
            {t('parcel.label.from', {
              sender: joinDetails(parcel.senderName, station.name),
            })}
          </LabelText>
        </View>
      </SnapshotView>
    </Card>
  );
}

function LabelText({style, ...props}: TextProps): ReactNode {
  return (
    <Text {...props} allowFontScaling={false} style={[styles.text, style]} />
  );
}

const styles = StyleSheet.create({
  paper: {backgroundColor: fixedColors.white},
  text: {color: fixedColors.black},
  code: {
    marginVertical: spacing.sm,
    paddingTop: 20,
    paddingBottom: spacing.sm,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: fixedColors.black,
  },
  trackingCode: {letterSpacing: 1.5},
  sender: {marginTop: spacing.sm},
});
