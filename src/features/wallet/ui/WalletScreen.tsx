import type {DrawerScreenProps} from '@react-navigation/drawer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import type {DrawerParamList} from '@/shared/navigation/routes';
import {Chip} from '@/shared/ui/Chip';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {Row} from '@/shared/ui/Stack';

import {EarningList} from './EarningList';
import {WalletHeader} from './WalletHeader';
import {WithdrawalList} from './WithdrawalList';

const SECTIONS = ['earnings', 'withdrawals'] as const;

export function WalletScreen({
  navigation,
  route,
}: DrawerScreenProps<DrawerParamList, 'Wallet'>): ReactNode {
  const {t} = useTranslation();
  const selectedSection = route.params?.section ?? 'earnings';
  const SectionList =
    selectedSection === 'earnings' ? EarningList : WithdrawalList;

  return (
    <ScreenContainer header={<WalletHeader />}>
      <SectionList>
        <WriteBlockedBanner offlineMessage={t('common.offlineCached')} />
        <Row gap="sm" role="radiogroup">
          {SECTIONS.map(section => (
            <Chip
              key={section}
              label={t(`wallet.section.${section}`)}
              isSelected={section === selectedSection}
              onPress={() => navigation.setParams({section})}
            />
          ))}
        </Row>
      </SectionList>
    </ScreenContainer>
  );
}
