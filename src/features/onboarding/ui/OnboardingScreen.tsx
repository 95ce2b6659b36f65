import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useStation} from '@/entities/session/model/profile';
import {
  countDoneTopics,
  ONBOARDING_TOPICS,
} from '@/entities/station/model/onboarding';
import {OnboardingChecklist} from '@/entities/station/ui/OnboardingChecklist';
import {Card} from '@/shared/ui/Card';
import {PageHeading, SectionHeading} from '@/shared/ui/Headings';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';

export function OnboardingScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const station = useStation();
  const doneCount = countDoneTopics(station);
  const progressText = t('onboarding.progress', {
    done: doneCount,
    total: ONBOARDING_TOPICS.length,
  });

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('onboarding.title')} leading="menu" />}>
      <ScrollBody>
        <OfflineBanner message={t('common.offlineCached')} />
        <Card>
          <PageHeading
            variant="title"
            title={progressText}
            subtitle={t('onboarding.intro')}
          />
          <ProgressBar
            label={progressText}
            fraction={doneCount / ONBOARDING_TOPICS.length}
          />
        </Card>
        <SectionHeading title={t('onboarding.guides')} />
        <OnboardingChecklist
          station={station}
          onOpenTopic={topic => navigation.navigate('Guide', {topic})}
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
