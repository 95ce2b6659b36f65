import type {Schemas} from '@/shared/api/apiTypes';
import {Emitter, type Unsubscribe} from '@/shared/lib/Emitter';

import type {PushService} from './PushService';
import type {UpdateFeed} from './UpdateFeed';

/** Takes messages from the update feed, so they arrive only while the app runs. */
export class FeedPushService implements PushService {
  private readonly messages = new Emitter<Schemas['PushMessage']>();
  private isEnabled = true;

  readonly onMessage = this.messages.subscribe;

  constructor(private readonly feed: UpdateFeed) {}

  register(): Unsubscribe {
    return this.feed.onEvent(event => {
      if (this.isEnabled && event.type === 'update' && event.message) {
        this.messages.emit(event.message);
      }
    });
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
