import type {ReactNode} from 'react';

import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

const ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function ChoiceRow({
  role,
  title,
  subtitle,
  isChecked,
  onChange,
}: ChoiceRowProps): ReactNode {
  const icon = isChecked ? (
    <Icon name={ICONS[role].checked} size={26} color="primary" />
  ) : (
    <Icon name={ICONS[role].unchecked} size={26} color="outline" />
  );
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}>
      <ListRow title={title} subtitle={subtitle} leading={icon} />
    </Touchable>
  );
}
