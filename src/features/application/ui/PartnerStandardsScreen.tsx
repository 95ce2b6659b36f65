import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {PageHeading} from '@/shared/ui/Headings';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {createEmptyDraft} from '../model/draft';
import {useDraftStore} from '../model/DraftProvider';

const STANDARDS = [
  {name: 'business', icon: 'file-certificate-outline'},
  {name: 'storefront', icon: 'storefront-outline'},
  {name: 'storage', icon: 'lock-outline'},
  {name: 'hours', icon: 'clock-outline'},
  {name: 'device', icon: 'cellphone'},
] as const;

export function PartnerStandardsScreen({
  navigation,
}: ScreenProps<'PartnerStandards'>): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application.standards'});
  const user = useUser();
  const draftStore = useDraftStore();

  function startApplication(): void {
    draftStore.getState().startDraft(createEmptyDraft(user));
    navigation.replace('ApplicationForm');
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('title')} />}
      footer={<Button label={t('action')} onPress={startApplication} />}>
      <ScrollBody>
        <PageHeading title={t('heading')} subtitle={t('intro')} />
        <ListCard>
          {STANDARDS.map(({name, icon}) => (
            <ListRow
              key={name}
              title={t(`${name}.title`)}
              subtitle={t(`${name}.text`)}
              leading={<IconTile icon={icon} tone="primary" />}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </ScreenContainer>
  );
}
