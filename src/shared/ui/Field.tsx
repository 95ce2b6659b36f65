import type {PropsWithChildren, ReactNode} from 'react';

import {Column} from './Stack';
import {Text} from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="captionMedium" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text
          aria-live="polite"
          variant="caption"
          color={error ? 'error' : 'textSecondary'}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
