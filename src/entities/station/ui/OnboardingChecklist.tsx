import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {Badge} from '@/shared/ui/Badge';
import {ListCard} from '@/shared/ui/Card';
import {CheckMark} from '@/shared/ui/CheckMark';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

import {ONBOARDING_TOPICS, type OnboardingTopic} from '../model/onboarding';

const KIT_TONES = {
  pending: 'neutral',
  shipped: 'info',
  delivered: 'primary',
} as const;

interface OnboardingChecklistProps {
  /** Omitted before approval, when nothing is done yet. */
  station?: Schemas['Station'];
  onOpenTopic?(topic: OnboardingTopic): void;
}

export function OnboardingChecklist({
  station,
  onOpenTopic,
}: OnboardingChecklistProps): ReactNode {
  const {t} = useTranslation();
  const kitStatus = station?.kitStatus ?? 'pending';
  return (
    <>
      <ListCard>
        {ONBOARDING_TOPICS.map(topic => (
          <ListRow
            key={topic}
            title={t(`onboarding.topic.${topic}`)}
            subtitle={onOpenTopic && t(`onboarding.summary.${topic}`)}
            leading={<CheckMark isDone={station?.onboarding[topic] ?? false} />}
            onPress={onOpenTopic && (() => onOpenTopic(topic))}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          title={t('onboarding.kit.title')}
          subtitle={t('onboarding.kit.contents')}
          leading={<IconTile icon="gift-outline" tone={KIT_TONES[kitStatus]} />}
          trailing={
            <Badge
              label={t(`onboarding.kit.status.${kitStatus}`)}
              tone={KIT_TONES[kitStatus]}
            />
          }
        />
      </ListCard>
    </>
  );
}
