import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {hasEnoughOpenDays} from '@/entities/station/model/openingHours';
import {OpeningHoursEditor} from '@/entities/station/ui/OpeningHoursEditor';
import {Button} from '@/shared/ui/Button';
import {PageHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import type {StepProps} from './StepProps';

export function HoursStep({
  header,
  draft,
  onChange,
  onDone,
}: StepProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!hasEnoughOpenDays(draft.openingHours)}
          onPress={onDone}
        />
      }>
      <ScrollBody>
        <PageHeading
          title={t('station.hours.title')}
          subtitle={t('station.hours.rule')}
        />
        <OpeningHoursEditor
          hours={draft.openingHours}
          onChange={openingHours => onChange({openingHours})}
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
