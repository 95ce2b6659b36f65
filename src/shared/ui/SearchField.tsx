import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldButton} from './FieldButton';
import {TextField} from './TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  hint: string;
  value: string;
  /** Shown while the field is empty. With text, a clear button takes its position. */
  trailing?: ReactNode;
  onChangeText(text: string): void;
}

export function SearchField({trailing, ...props}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      trailing={
        props.value ? (
          <FieldButton
            icon="close"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        ) : (
          trailing
        )
      }
      autoFocus
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
    />
  );
}
