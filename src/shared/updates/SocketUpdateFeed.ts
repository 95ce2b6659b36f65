import {AppState} from 'react-native';

import {Emitter, type Unsubscribe} from '@/shared/lib/Emitter';

import type {UpdateEvent, UpdateFeed} from './UpdateFeed';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 s. A mobile network can drop a socket without closing it.
const IDLE_TIMEOUT_MS = 60_000;

export class SocketUpdateFeed implements UpdateFeed {
  private readonly events = new Emitter<UpdateEvent>();
  private readonly url: string;
  private socket?: WebSocket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  readonly onEvent = this.events.subscribe;

  constructor(apiUrl: string) {
    this.url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/updates`;
  }

  connect(token: string): Unsubscribe {
    this.openSocket(token);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        this.openSocket(token);
      }
    });
    return () => {
      subscription.remove();
      this.closeSocket();
    };
  }

  private openSocket(token: string): void {
    this.closeSocket();
    const socket = new WebSocket(this.url);
    this.socket = socket;
    this.scheduleReconnect(token, IDLE_TIMEOUT_MS);

    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = message => {
      this.failureCount = 0;
      this.scheduleReconnect(token, IDLE_TIMEOUT_MS);
      this.events.emit(JSON.parse(message.data));
    };
    socket.onclose = ({code}) => {
      if (code === CLOSE_CODE_UNAUTHORIZED) {
        this.closeSocket();
        this.events.emit({type: 'unauthorized'});
      } else {
        this.scheduleReconnect(token, getBackoffDelay(this.failureCount++));
      }
    };
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private scheduleReconnect(token: string, delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.openSocket(token), delayMs);
  }
}

function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  // Jitter spreads the reconnections that follow a server restart.
  return delayMs * (0.5 + Math.random() / 2);
}
