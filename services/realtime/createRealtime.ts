import { createStore } from 'zustand/vanilla';

import type {
  ClientMessage,
  NotificationEvent,
  RecordEvent,
  ServerMessage,
} from '../api/generated';
import { HEARTBEAT_INTERVAL_SECONDS, SOCKET_CLOSE_CODES } from '../api/generated/rules';
import type { Network, SocketConnection } from '../device/network';
import type { Unsubscribe } from '../device/subscription';
import type { Session } from '../session/createSession';

const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface RealtimeDependencies {
  apiUrl: string;
  network: Pick<Network, 'openSocket'>;
  session: Pick<Session, 'getAccessToken' | 'refreshAccessToken' | 'reloadUser'>;
  /** Called on every connection. Events before it were missed. */
  onReady(): void;
  onEvent(event: RecordEvent | NotificationEvent): void;
}

export interface Realtime {
  /** True while changes arrive by themselves. */
  isLive(): boolean;
  subscribe(listener: () => void): Unsubscribe;
  /** Replaces any current socket, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

/** Doubles up to 30 s. The random part keeps a fleet from reconnecting at once after an outage. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function parseMessage(text: string): ServerMessage | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createRealtime({
  apiUrl,
  network,
  session,
  onReady,
  onEvent,
}: RealtimeDependencies): Realtime {
  const isLive = createStore(() => false);
  let socket: SocketConnection | undefined;
  // Only one wait applies at a time: for a response, for the next ping, or to reconnect.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let attemptNumber = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendMessage(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
  }

  // A mobile connection can drop frames without closing, which only silence reveals.
  function sendPing(): void {
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    sendMessage({ type: 'ping' });
  }

  function handleMessage(text: string): void {
    const message = parseMessage(text);
    if (message === null) {
      return;
    }
    setTimer(sendPing, HEARTBEAT_INTERVAL_SECONDS * 1000);
    if ('id' in message) {
      onEvent(message);
    } else if (message.type === 'ping') {
      sendMessage({ type: 'pong' });
    } else if (message.type === 'ready') {
      failureCount = 0;
      isLive.setState(true);
      onReady();
    }
  }

  function handleClose(code: number, accessToken: string): void {
    scheduleReconnect();
    // If either request fails, the next socket is closed for the same reason and it is repeated.
    if (code === SOCKET_CLOSE_CODES.UNAUTHORIZED) {
      session.refreshAccessToken(accessToken).catch(() => undefined);
    } else if (code === SOCKET_CLOSE_CODES.DEACTIVATED) {
      session.reloadUser().catch(() => undefined);
    }
  }

  async function openSocket(): Promise<void> {
    disconnect();
    const ownAttemptNumber = attemptNumber;
    const accessToken = await session.getAccessToken().catch(() => null);
    if (ownAttemptNumber !== attemptNumber) {
      return;
    }
    if (accessToken === null) {
      scheduleReconnect();
      return;
    }
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => sendMessage({ accessToken }),
      onMessage: handleMessage,
      onClose: (code) => handleClose(code, accessToken),
    });
  }

  function connect(): void {
    void openSocket();
  }

  function disconnect(): void {
    attemptNumber += 1;
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
    isLive.setState(false);
  }

  function scheduleReconnect(): void {
    disconnect();
    setTimer(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  return { isLive: isLive.getState, subscribe: isLive.subscribe, connect, disconnect };
}
