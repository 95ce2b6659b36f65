import type {Schemas} from '@/shared/api/apiTypes';
import {FeedPushService} from '@/shared/updates/FeedPushService';

import type {FakeUpdateFeed} from './FakeUpdateFeed';

export class FakePushService extends FeedPushService {
  constructor(private readonly fakeFeed: FakeUpdateFeed) {
    super(fakeFeed);
  }

  /** Emits each status change as the server would: an update of its topic, with its message. */
  playScript(statusChanges: Schemas['PushMessage'][]): void {
    for (const message of statusChanges) {
      this.fakeFeed.emit({type: 'update', topics: [message.topic], message});
    }
  }
}
