import type {Schemas} from '@/shared/api/apiTypes';
import type {Unsubscribe} from '@/shared/lib/Emitter';

export type UpdateEvent = Schemas['SocketMessage'] | {type: 'unauthorized'};

/** The server's stream of changes. `ready` follows every connection and reconnection. */
export interface UpdateFeed {
  connect(token: string): Unsubscribe;
  onEvent(listener: (event: UpdateEvent) => void): Unsubscribe;
}
