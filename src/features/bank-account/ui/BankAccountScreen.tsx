import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {useBankAccountQuery} from '@/entities/wallet/model/walletQueries';
import {Button} from '@/shared/ui/Button';
import {QueryPlaceholderScreen} from '@/shared/ui/QueryPlaceholder';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {StateMessage} from '@/shared/ui/StateMessage';

import {BankAccountChange} from './BankAccountChange';
import {SavedAccount} from './SavedAccount';

export function BankAccountScreen(): ReactNode {
  const {t} = useTranslation();
  const isOwner = useUser().role === 'owner';
  const canWrite = useCanWrite({isOwnerOnly: true});
  const accountQuery = useBankAccountQuery();
  const [isChanging, setIsChanging] = useState(false);
  const account = accountQuery.data;
  const header = <ScreenHeader title={t('settings.bank.title')} />;

  if (account === null && isOwner && !isChanging) {
    setIsChanging(true);
  }

  if (account === undefined) {
    return <QueryPlaceholderScreen header={header} query={accountQuery} />;
  }
  if (isChanging) {
    return <BankAccountChange header={header} />;
  }
  return (
    <ScreenContainer
      header={header}
      footer={
        isOwner && (
          <Button
            label={t('settings.bank.change')}
            tone="primary"
            isDisabled={!canWrite}
            onPress={() => setIsChanging(true)}
          />
        )
      }>
      <ScrollBody onRefresh={accountQuery.refetch}>
        <WriteBlockedBanner isOwnerOnly />
        {account ? (
          <SavedAccount account={account} />
        ) : (
          <StateMessage
            title={t('settings.bank.none')}
            message={t('wallet.withdraw.askOwnerMessage')}
          />
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}
