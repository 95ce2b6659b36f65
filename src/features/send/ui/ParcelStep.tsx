import type {ReactNode} from 'react';
import {Controller, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';
import {PageHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Text} from '@/shared/ui/Text';

import type {ParcelValues} from '../model/sendSchemas';
import {SizePicker} from './SizePicker';

interface ParcelStepProps {
  header: ReactNode;
  form: UseFormReturn<ParcelValues>;
  onDone(): void;
}

export function ParcelStep({header, form, onDone}: ParcelStepProps): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const submitForm = form.handleSubmit(onDone);

  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('send.getQuote')}
          isDisabled={!canWrite}
          onPress={submitForm}
        />
      }>
      <ScrollBody>
        <WriteBlockedBanner />
        <PageHeading title={t('send.parcelTitle')} />
        <Controller
          control={form.control}
          name="sizeBand"
          render={({field}) => (
            <SizePicker value={field.value} onChange={field.onChange} />
          )}
        />
        <FormTextField
          form={form}
          name="weight"
          nextName="contents"
          label={t('send.weight')}
          hint={t('send.weightHint')}
          trailing={<Text color="textSecondary">{t('send.weightUnit')}</Text>}
          keyboardType="decimal-pad"
        />
        <FormTextField
          form={form}
          name="contents"
          nextName="declaredValue"
          label={t('send.contents')}
        />
        <FormTextField
          form={form}
          name="declaredValue"
          label={t('send.declaredValue')}
          leading={<Text color="textSecondary">₦</Text>}
          keyboardType="decimal-pad"
        />
        <Banner
          tone="primary"
          icon="shield-check-outline"
          title={t('send.insuredTitle')}
          message={t('send.insuredMessage')}
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
