import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {AddressField} from '@/entities/place/ui/AddressField';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {FieldButton} from '@/shared/ui/FieldButton';

import type {ShopValues} from '../model/shopSchema';
import {useLocationPrefill} from '../model/useLocationPrefill';

export function ShopAddressField({
  control,
}: {
  control: Control<ShopValues>;
}): ReactNode {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name: 'address'});
  const prefill = useLocationPrefill(value, onChange);

  return (
    <AddressField
      ref={ref}
      label={t('application.shop.address')}
      address={value}
      error={(prefill.error ?? fieldState.error)?.message}
      trailing={
        prefill.isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <FieldButton
            icon="crosshairs-gps"
            label={t('application.shop.useLocation')}
            onPress={prefill.mutate}
          />
        )
      }
      onChange={address => {
        prefill.reset();
        onChange(address);
      }}
    />
  );
}
