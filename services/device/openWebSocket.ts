import type { SocketConnection, SocketListeners } from './network';

export function openWebSocket(url: string, listeners: SocketListeners): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  // Every error event is followed by a close event.
  socket.onclose = (event) => listeners.onClose(event.code);

  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
