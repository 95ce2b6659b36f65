import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation} from '@/entities/session/model/profile';
import {
  countDoneTopics,
  isOnboardingComplete,
  ONBOARDING_TOPICS,
} from '@/entities/station/model/onboarding';
import {ListCard} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

export function OnboardingCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const station = useStation();
  if (!station.active || isOnboardingComplete(station)) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={t('onboarding.progress', {
          done: countDoneTopics(station),
          total: ONBOARDING_TOPICS.length,
        })}
        subtitle={t(`onboarding.kit.summary.${station.kitStatus}`)}
        leading={<IconTile icon="school-outline" tone="accent" />}
        onPress={() => navigation.navigate('Station', {screen: 'Onboarding'})}
      />
    </ListCard>
  );
}
