import type {ReactNode} from 'react';
import {Controller, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AddressField} from '@/entities/place/ui/AddressField';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {
  FormTextField,
  NAME_INPUT,
  PHONE_INPUT,
} from '@/shared/ui/FormTextField';
import {PageHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import type {PeopleValues} from '../model/sendSchemas';
import {useReturningSender} from '../model/useReturningSender';

interface PeopleStepProps {
  header: ReactNode;
  form: UseFormReturn<PeopleValues>;
  onDone(): void;
}

export function PeopleStep({header, form, onDone}: PeopleStepProps): ReactNode {
  const {t} = useTranslation();
  const isReturningSender = useReturningSender(form);
  const phoneField = {...PHONE_INPUT, form, label: t('send.phone')};
  const nameField = {...NAME_INPUT, form, label: t('send.name')};

  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          onPress={form.handleSubmit(onDone)}
        />
      }>
      <ScrollBody>
        <WriteBlockedBanner />
        <Card>
          <PageHeading variant="title" title={t('send.sender.title')} />
          <FormTextField
            {...phoneField}
            name="senderPhone"
            nextName={isReturningSender ? 'recipientPhone' : 'senderName'}
            aria-label={t('send.sender.phone')}
            trailing={
              isReturningSender && (
                <Badge label={t('send.returning')} tone="primary" />
              )
            }
            autoFocus={!form.formState.isSubmitted}
          />
          <FormTextField
            {...nameField}
            name="senderName"
            nextName="recipientPhone"
            aria-label={t('send.sender.name')}
          />
        </Card>
        <Card>
          <PageHeading variant="title" title={t('send.recipient.title')} />
          <FormTextField
            {...phoneField}
            name="recipientPhone"
            nextName="recipientName"
            aria-label={t('send.recipient.phone')}
          />
          <FormTextField
            {...nameField}
            name="recipientName"
            nextName="destination"
            aria-label={t('send.recipient.name')}
          />
          <Controller
            control={form.control}
            name="destination"
            render={({field, fieldState}) => (
              <AddressField
                ref={field.ref}
                label={t('send.destination')}
                address={field.value}
                error={fieldState.error?.message}
                includesStations
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      </ScrollBody>
    </ScreenContainer>
  );
}
