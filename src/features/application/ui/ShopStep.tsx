import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, type ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUser} from '@/entities/session/model/profile';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {Field} from '@/shared/ui/Field';
import {
  FormTextField,
  NAME_INPUT,
  PHONE_INPUT,
} from '@/shared/ui/FormTextField';
import {PageHeading} from '@/shared/ui/Headings';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Row} from '@/shared/ui/Stack';

import {SHOP_TYPES, shopSchema, type ShopValues} from '../model/shopSchema';
import {ShopAddressField} from './ShopAddressField';
import type {StepProps} from './StepProps';

export function ShopStep({
  header,
  draft,
  onChange,
  onDone,
}: StepProps): ReactNode {
  const {t} = useTranslation();
  const user = useUser();
  const form = useForm<ShopValues>({
    resolver: yupResolver(shopSchema),
    defaultValues: draft.shop,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => onChange({shop: {...values}}),
      }),
    [form, onChange],
  );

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
        <OfflineBanner message={t('application.offlineDraft')} />
        <PageHeading title={t('application.shop.heading')} />
        <FormTextField
          {...NAME_INPUT}
          form={form}
          name="ownerName"
          nextName={user.phone ? 'shopName' : 'contactPhone'}
          label={t('application.shop.ownerName')}
          autoComplete="name"
        />
        {!user.phone && (
          <FormTextField
            {...PHONE_INPUT}
            form={form}
            name="contactPhone"
            nextName="shopName"
            label={t('application.shop.contactPhone')}
            autoComplete="tel"
          />
        )}
        <FormTextField
          {...NAME_INPUT}
          form={form}
          name="shopName"
          nextName="address"
          label={t('application.shop.name')}
        />
        <Controller
          control={form.control}
          name="shopType"
          render={({field, fieldState}) => (
            <Field
              label={t('application.shop.type')}
              error={fieldState.error?.message}>
              <Row wrap gap="sm" role="radiogroup">
                {SHOP_TYPES.map(shopType => (
                  <Chip
                    key={shopType}
                    label={t(`application.shopType.${shopType}`)}
                    isSelected={shopType === field.value}
                    onPress={() => field.onChange(shopType)}
                  />
                ))}
              </Row>
            </Field>
          )}
        />
        <ShopAddressField control={form.control} />
        <FormTextField
          form={form}
          name="registrationNo"
          label={t('application.shop.registrationNo')}
          hint={t('application.shop.registrationHint')}
          autoCapitalize="characters"
        />
      </ScrollBody>
    </ScreenContainer>
  );
}
