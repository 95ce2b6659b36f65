import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '@/shared/api/apiTypes';
import {SearchSelectField} from '@/shared/ui/SearchSelectField';

type StateCode = Schemas['StateCode'];

interface StateFieldProps {
  value: StateCode | null;
  onChange(stateCode: StateCode | null): void;
}

/** The names ship with the app, so that an application can be drafted offline. */
export function StateField(props: StateFieldProps): ReactNode {
  const {t} = useTranslation();
  const names: Record<StateCode, string> = t('place.states', {
    returnObjects: true,
  });
  // Object.keys widens the record's keys to string.
  const stateCodes = Object.keys(names) as StateCode[];
  return (
    <SearchSelectField
      {...props}
      label={t('place.state')}
      placeholder={t('place.statePlaceholder')}
      options={stateCodes.map(code => ({value: code, title: names[code]}))}
    />
  );
}
