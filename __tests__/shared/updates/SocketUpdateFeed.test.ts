import {AppState} from 'react-native';

import {SocketUpdateFeed} from '@/shared/updates/SocketUpdateFeed';

let sockets: FakeWebSocket[];
let disconnect: () => void;
const listener = jest.fn();

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: {data: string}) => void;
  onclose?: (event: {code: number}) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function closeLatestSocket(code = 1006) {
  sockets.at(-1)?.onclose?.({code});
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const feed = new SocketUpdateFeed('https://api.example.com');
  feed.onEvent(listener);
  disconnect = feed.connect('session-token');
});

afterEach(() => jest.mocked(Math.random).mockRestore());

it('sends the token in the first message, not in the URL', () => {
  sockets[0].onopen?.();

  expect(sockets[0].url).toBe('wss://api.example.com/ws/updates');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"session-token"}');
});

it('passes messages on', () => {
  sockets[0].onmessage?.({data: '{"type":"update","topics":["wallet"]}'});

  expect(listener).toHaveBeenCalledWith({type: 'update', topics: ['wallet']});
});

it('doubles the reconnection delay up to 30 seconds', () => {
  const delays = Array.from({length: 7}, () => {
    const closedAt = Date.now();
    closeLatestSocket();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('replaces a socket that misses its heartbeats', () => {
  jest.advanceTimersByTime(60_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('reconnects when the app returns to the foreground', () => {
  const [[, handleChange]] = jest.mocked(AppState.addEventListener).mock.calls;

  handleChange('active');

  expect(sockets).toHaveLength(2);
});

it('reports a rejected token instead of reconnecting', () => {
  closeLatestSocket(4401);

  expect(listener).toHaveBeenCalledWith({type: 'unauthorized'});
  expect(jest.getTimerCount()).toBe(0);
});

it('stops reconnecting once disconnected', () => {
  closeLatestSocket();

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
