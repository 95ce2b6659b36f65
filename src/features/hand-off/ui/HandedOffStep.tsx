import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {formatTime} from '@/shared/lib/dates';
import {formatMoney} from '@/shared/lib/money';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';

export function HandedOffStep({
  result,
}: {
  result: Schemas['FinishedPickup'];
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = result.parcelCount;
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('handOff.title')} leading="close" />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <ScrollBody>
        <StateMessage
          illustration={<ParcelIllustration tone="primary" icon="moped" />}
          title={t('handOff.doneTitle', {count})}
          message={t('handOff.doneMessage', {
            count,
            rider: result.riderName,
            time: formatTime(result.finishedAt),
          })}>
          {result.commission > 0 && (
            <Badge
              label={t('wallet.addedToBalance', {
                amount: formatMoney(result.commission),
              })}
              tone="primary"
            />
          )}
        </StateMessage>
      </ScrollBody>
    </ScreenContainer>
  );
}
