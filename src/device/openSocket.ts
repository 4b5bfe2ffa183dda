import type { Device } from './types';

const SUBPROTOCOL = 'snaglens';

/** The server reads the token from the second subprotocol. */
export const openSocket: Device['openSocket'] = ({ url, token, onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url, [SUBPROTOCOL, token]);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  // A failed connection also ends with a close event, so `onerror` needs no handler.
  socket.onclose = onClose;
  return {
    close() {
      socket.onclose = null;
      socket.close();
    },
  };
};
