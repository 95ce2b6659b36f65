import type {PropsWithChildren, ReactNode} from 'react';

import {ErrorBanner} from './Banner';
import {Button, type ButtonProps} from './Button';
import {PageHeading} from './Headings';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  error?: Error | null;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmButton,
  cancelLabel,
  error,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <PageHeading variant="title" title={title} subtitle={message} />
      {children}
      <ErrorBanner message={error?.message} />
      <Button {...confirmButton} />
      <Button label={cancelLabel} tone="primary" onPress={onClose} />
    </Sheet>
  );
}
