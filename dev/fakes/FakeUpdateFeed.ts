import {Emitter, type Unsubscribe} from '@/shared/lib/Emitter';
import type {UpdateEvent, UpdateFeed} from '@/shared/updates/UpdateFeed';

export class FakeUpdateFeed implements UpdateFeed {
  private readonly events = new Emitter<UpdateEvent>();
  private isConnected = false;

  readonly onEvent = this.events.subscribe;

  connect(): Unsubscribe {
    this.isConnected = true;
    return () => {
      this.isConnected = false;
    };
  }

  emit(event: UpdateEvent): void {
    if (this.isConnected) {
      this.events.emit(event);
    }
  }
}
