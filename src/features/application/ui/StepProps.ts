import type {ReactNode} from 'react';

import type {Draft} from '../model/draft';

export interface StepProps {
  header: ReactNode;
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
  onDone(): void;
}
