import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import {OnboardingChecklist} from '@/entities/station/ui/OnboardingChecklist';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatDayAndTime} from '@/shared/lib/dates';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';
import {Timeline, type TimelineStep} from '@/shared/ui/Timeline';

/** An application that is submitted, in review or approved. */
export function ReviewStatus({
  application,
}: {
  application: Schemas['Application'];
}): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application'});
  const usesEmail = useUser().authSubject.includes('@');
  const {status} = application;
  const isApproved = status === 'approved';
  const tone = isApproved ? 'primary' : 'warning';

  const laterSteps: TimelineStep[] = isApproved
    ? [
        {
          title: t('progress.decision'),
          subtitle: formatDayAndTime(application.decidedAt),
          state: 'done',
        },
      ]
    : [
        {
          title: t('progress.review'),
          subtitle: t(
            status === 'in_review' ? 'progress.checking' : 'progress.waiting',
          ),
          state: 'current',
        },
        {
          title: t('progress.decision'),
          subtitle: t(
            usesEmail ? 'progress.decisionByEmail' : 'progress.decisionBySms',
          ),
          state: 'upcoming',
        },
      ];

  return (
    <>
      <Card>
        <Row>
          <IconTile icon={isApproved ? 'check' : 'clock-outline'} tone={tone} />
          <Column fill>
            <Text variant="title">{application.shopName}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {application.address}
            </Text>
          </Column>
          <Badge label={t(`status.${status}`)} tone={tone} />
        </Row>
        <Timeline
          steps={[
            {
              title: t('progress.sent'),
              subtitle: formatDayAndTime(application.submittedAt),
              state: 'done',
            },
            ...laterSteps,
          ]}
        />
      </Card>
      <SectionHeading title={t('progress.afterApproval')} />
      <OnboardingChecklist />
    </>
  );
}
