import type { SocketFactory } from '../types';

const ABNORMAL_CLOSURE_CODE = 1006;

export const sockets: SocketFactory = {
  open(url, token, listeners) {
    const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
    socket.onopen = () => listeners.onOpen();
    socket.onmessage = ({ data }) => listeners.onMessage(String(data));
    // React Native follows every error event with a close event.
    socket.onclose = ({ code }) => listeners.onClose(code ?? ABNORMAL_CLOSURE_CODE);

    return {
      send: frame => socket.send(frame),
      close: () => socket.close(),
    };
  },
};
