import type {PropsWithChildren, ReactNode} from 'react';

import {Chip} from '@/shared/ui/Chip';
import {Row} from '@/shared/ui/Stack';

export interface ShelfChipsProps {
  labels: string[];
  selectedLabel: string;
  onSelect(label: string): void;
}

export function ShelfChips({
  labels,
  selectedLabel,
  onSelect,
  children,
}: PropsWithChildren<ShelfChipsProps>): ReactNode {
  return (
    <Row wrap gap="sm">
      {labels.map(label => (
        <Chip
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => onSelect(label)}
        />
      ))}
      {children}
    </Row>
  );
}
