import type { ServerMessage } from '../../services/api/generated';
import type { Network, SocketListeners } from '../../services/device/network';

interface FakeSocket {
  url: string;
  listeners: SocketListeners;
  receivedMessages: object[];
  isOpen: boolean;
  /** Set it to lose every frame without closing, as a mobile connection can. */
  isDroppingFrames: boolean;
}

/** The server's side of `/events`: it accepts any token and answers pings. */
export function createFakeSocketServer() {
  const sockets: FakeSocket[] = [];

  function sendMessage(message: ServerMessage, socket = sockets.at(-1)!) {
    if (socket.isOpen && !socket.isDroppingFrames) {
      socket.listeners.onMessage(JSON.stringify(message));
    }
  }

  function closeSocket(code: number) {
    const socket = sockets.at(-1)!;
    socket.isOpen = false;
    socket.listeners.onClose(code);
  }

  const openSocket: Network['openSocket'] = (url, listeners) => {
    const socket: FakeSocket = {
      url,
      listeners,
      receivedMessages: [],
      isOpen: true,
      isDroppingFrames: false,
    };
    sockets.push(socket);
    void Promise.resolve().then(listeners.onOpen);
    return {
      send(text) {
        const message = JSON.parse(text);
        socket.receivedMessages.push(message);
        if (message.type !== 'pong') {
          sendMessage({ type: message.type === 'ping' ? 'pong' : 'ready' }, socket);
        }
      },
      close() {
        socket.isOpen = false;
      },
    };
  };

  return { sockets, openSocket, sendMessage, closeSocket };
}
