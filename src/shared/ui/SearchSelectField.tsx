import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from './Card';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {ScrollAnchor} from './ScrollAnchor';
import {TextField} from './TextField';

const MAX_VISIBLE_OPTION_COUNT = 40;

export interface SelectOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface SearchSelectFieldProps<Value> {
  label: string;
  placeholder: string;
  options: SelectOption<Value>[];
  value: Value | null;
  error?: string;
  onChange(value: Value | null): void;
}

/** Picks one of many options, with typing to narrow the list. */
export function SearchSelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SearchSelectFieldProps<Value>): ReactNode {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const matches = options.filter(option =>
    toSearchKey(`${option.title}${option.subtitle ?? ''}`).includes(
      toSearchKey(searchText),
    ),
  );

  function selectOption(option: SelectOption<Value>): void {
    onChange(option.value);
    setSearchText('');
    setIsOpen(false);
  }

  return (
    <ScrollAnchor isActive={isOpen}>
      <TextField
        {...fieldProps}
        value={selectedOption?.title ?? searchText}
        hint={isOpen && matches.length === 0 ? t('common.noMatch') : undefined}
        trailing={
          <Icon name={selectedOption ? 'check' : 'magnify'} color="primary" />
        }
        selectTextOnFocus
        onFocus={() => setIsOpen(true)}
        onChangeText={text => {
          onChange(null);
          setSearchText(text);
          setIsOpen(true);
        }}
      />
      {isOpen && matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
            <ListRow
              key={option.value}
              title={option.title}
              subtitle={option.subtitle}
              trailing={null}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListCard>
      )}
    </ScrollAnchor>
  );
}

function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s.-]/g, '');
}
