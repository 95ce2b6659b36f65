import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatMoney} from '@/shared/lib/money';
import {Button} from '@/shared/ui/Button';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';

interface WithdrawalBlockedProps {
  header: ReactNode;
  account: Schemas['BankAccount'] | null;
  openWithdrawal: Schemas['Withdrawal'] | null;
}

export function WithdrawalBlocked({
  header,
  account,
  openWithdrawal,
}: WithdrawalBlockedProps): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'wallet.withdraw'});
  const navigation = useNavigation();
  const isOwner = useUser().role === 'owner';

  function getReason(): {title: string; message: string} {
    if (openWithdrawal) {
      return {
        title: t('openTitle'),
        message: t('openMessage', {amount: formatMoney(openWithdrawal.amount)}),
      };
    }
    if (!account) {
      return {
        title: t('noAccountTitle'),
        message: t(isOwner ? 'noAccountMessage' : 'askOwnerMessage'),
      };
    }
    if (account.holderCheck === 'rejected') {
      return {title: t('rejectedTitle'), message: account.rejectionReason};
    }
    return {title: t('checkingTitle'), message: t('checkingMessage')};
  }

  return (
    <ScreenContainer
      header={header}
      footer={
        isOwner && !openWithdrawal ? (
          <Button
            label={t(account ? 'viewAccount' : 'addAccount')}
            onPress={() => navigation.navigate('BankAccount')}
          />
        ) : (
          <Button
            label={t('backToWallet')}
            tone="primary"
            onPress={navigation.goBack}
          />
        )
      }>
      <ScrollBody>
        <StateMessage
          {...getReason()}
          illustration={
            <ParcelIllustration
              tone="info"
              icon={openWithdrawal ? 'clock-outline' : 'bank'}
            />
          }
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
