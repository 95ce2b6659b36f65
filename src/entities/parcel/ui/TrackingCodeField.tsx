import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldButton} from '@/shared/ui/FieldButton';
import {TextField} from '@/shared/ui/TextField';

import type {TrackingCodeInput} from '../model/useTrackingCodeInput';

interface TrackingCodeFieldProps {
  input: TrackingCodeInput;
  /** Beside a viewfinder the field is the second choice, and has no label or hint. */
  hasViewfinder: boolean;
  autoFocus?: boolean;
}

export function TrackingCodeField({
  input,
  hasViewfinder,
  autoFocus,
}: TrackingCodeFieldProps): ReactNode {
  const {t} = useTranslation();
  const appearance = hasViewfinder
    ? ({
        isLabelHidden: true,
        icon: 'keyboard-outline',
        placeholder: t('parcel.trackingCode.placeholder'),
      } as const)
    : {hint: t('parcel.trackingCode.hint')};

  return (
    <TextField
      {...appearance}
      label={t('parcel.trackingCode.label')}
      value={input.text}
      error={input.error}
      trailing={
        input.text !== '' && (
          <FieldButton
            icon="arrow-right-circle"
            label={t('parcel.trackingCode.submit')}
            onPress={input.submitText}
          />
        )
      }
      autoCapitalize="characters"
      autoFocus={autoFocus}
      returnKeyType="go"
      submitBehavior="submit"
      onChangeText={input.changeText}
      onSubmitEditing={input.submitText}
    />
  );
}
