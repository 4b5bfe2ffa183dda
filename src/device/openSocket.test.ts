import { openSocket } from './openSocket';

function connect() {
  const events: string[] = [];
  const socket: Partial<Record<'onopen' | 'onmessage' | 'onclose', (event?: object) => void>> = {};
  const constructor = jest.fn(() => Object.assign(socket, { close: () => socket.onclose?.() }));
  Object.assign(globalThis, { WebSocket: constructor });
  const connection = openSocket({
    url: 'wss://api.test/sync/changes',
    token: 'token',
    onOpen: () => events.push('open'),
    onMessage: (data) => events.push(data),
    onClose: () => events.push('close'),
  });
  return { events, socket, connection, handshake: constructor.mock.lastCall };
}

describe('openSocket', () => {
  it('keeps the token out of the URL', () => {
    expect(connect().handshake).toEqual(['wss://api.test/sync/changes', ['snaglens', 'token']]);
  });

  it('reports the events of the connection', () => {
    const { events, socket } = connect();

    socket.onopen?.();
    socket.onmessage?.({ data: 'change' });
    socket.onclose?.();

    expect(events).toEqual(['open', 'change', 'close']);
  });

  it('does not report a close that the caller asked for', () => {
    const { events, connection } = connect();

    connection.close();

    expect(events).toEqual([]);
  });
});
