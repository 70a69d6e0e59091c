import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './subscription';

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once when the connection fails or ends, unless `close` ended it. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  /** No listener is called after this. */
  close(): void;
}

/** The phone's connection. All traffic to the server goes through `httpAdapter` and `openSocket`. */
export interface Network {
  /** True until the phone is known to have no link or no route to the server. */
  isOnline(): boolean;
  /** The listener is called on changes only. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): SocketConnection;
}
