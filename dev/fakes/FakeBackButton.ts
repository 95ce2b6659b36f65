import type {BackButton} from '@/shared/device/DeviceServices';
import type {Unsubscribe} from '@/shared/lib/Emitter';

export class FakeBackButton implements BackButton {
  private handlers: (() => void)[] = [];

  intercept(handler: () => void): Unsubscribe {
    this.handlers.push(handler);
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  }

  press(): void {
    this.handlers.at(-1)?.();
  }
}
