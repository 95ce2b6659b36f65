import type {Schemas} from '@/shared/api/apiTypes';
import type {Unsubscribe} from '@/shared/lib/Emitter';

export interface PushService {
  /** Starts receiving messages; the returned function stops it. */
  register(): Unsubscribe;
  onMessage(listener: (message: Schemas['PushMessage']) => void): Unsubscribe;
  setEnabled(isEnabled: boolean): void;
}
