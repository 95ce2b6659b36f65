import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Column} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {CounterPicture, PhonePicture, ShelfPicture} from './GuidePictures';

const GUIDES = {
  app: {
    Picture: PhonePicture,
    steps: [
      {name: 'send', icon: 'package-up', tone: 'primary'},
      {name: 'receive', icon: 'package-down', tone: 'info'},
      {name: 'collect', icon: 'account-check-outline', tone: 'warning'},
      {name: 'handOff', icon: 'moped', tone: 'tertiary'},
    ],
  },
  handling: {
    Picture: ShelfPicture,
    steps: [
      {name: 'inspect', icon: 'eye-outline', tone: 'info'},
      {name: 'label', icon: 'qrcode', tone: 'info'},
      {name: 'store', icon: 'lock-outline', tone: 'info'},
      {name: 'returns', icon: 'calendar-clock-outline', tone: 'info'},
    ],
  },
  handoff: {
    Picture: CounterPicture,
    steps: [
      {name: 'find', icon: 'magnify', tone: 'warning'},
      {name: 'identify', icon: 'card-account-details-outline', tone: 'warning'},
      {name: 'code', icon: 'dialpad', tone: 'warning'},
      {name: 'release', icon: 'hand-extended-outline', tone: 'warning'},
    ],
  },
} as const;

export function GuideScreen({
  navigation,
  route,
}: ScreenProps<'Guide'>): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'onboarding'});
  const {topic} = route.params;
  const {Picture, steps} = GUIDES[topic];

  return (
    <ScreenContainer
      header={<ScreenHeader title={t(`topic.${topic}`)} />}
      footer={<Button label={t('gotIt')} onPress={navigation.goBack} />}>
      <ScrollBody>
        <Column gap="md" align="center">
          <Picture />
          <Text role="heading" variant="title" align="center">
            {t(`summary.${topic}`)}
          </Text>
        </Column>
        <ListCard>
          {steps.map(({name, icon, tone}) => (
            <ListRow
              key={name}
              title={t(`step.${name}.title`)}
              subtitle={t(`step.${name}.text`)}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </ScreenContainer>
  );
}
