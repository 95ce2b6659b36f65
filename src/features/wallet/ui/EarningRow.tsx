import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DIRECTION_TILES} from '@/entities/parcel/ui/directionTiles';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatTimeOrDay} from '@/shared/lib/dates';
import {formatMoney} from '@/shared/lib/money';
import {joinDetails} from '@/shared/lib/text';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

const TILE_BY_KIND = {
  send_commission: DIRECTION_TILES.send,
  receive_fee: DIRECTION_TILES.receive,
};
const COLOR_BY_STATE = {
  available: 'primary',
  pending: 'textPrimary',
  reversed: 'textSecondary',
} as const;

export function EarningRow({
  earning,
}: {
  earning: Schemas['Earning'];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isReversed = earning.state === 'reversed';

  return (
    <ListRow
      title={t(`wallet.earningKind.${earning.kind}`)}
      subtitle={joinDetails(
        earning.trackingCode,
        formatTimeOrDay(earning.createdAt),
      )}
      leading={
        isReversed ? (
          <IconTile icon="undo" />
        ) : (
          <IconTile {...TILE_BY_KIND[earning.kind]} />
        )
      }
      trailing={
        <Column align="flex-end">
          <Text
            variant="button"
            color={COLOR_BY_STATE[earning.state]}
            style={isReversed && {textDecorationLine: 'line-through'}}>
            {`${isReversed ? '' : '+'}${formatMoney(earning.amount)}`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`wallet.earningState.${earning.state}`)}
          </Text>
        </Column>
      }
      onPress={() =>
        navigation.navigate('ParcelDetail', {parcelId: earning.parcelId})
      }
    />
  );
}
