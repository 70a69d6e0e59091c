import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../../services/device/network';
import type { Unsubscribe } from '../../services/device/subscription';

const ABNORMAL_CLOSE_CODE = 1006;

export interface FakeNetworkOptions extends Partial<Pick<Network, 'httpAdapter' | 'openSocket'>> {
  isOnline?: boolean;
}

export interface FakeNetwork extends Network {
  /** False is airplane mode: it also fails requests in flight and closes open sockets. */
  setOnline(isOnline: boolean): void;
}

async function failRequest(config: InternalAxiosRequestConfig): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

const openSilentSocket: Network['openSocket'] = () => ({ send() {}, close() {} });

/** Passes traffic to `httpAdapter` and `openSocket` while online. By default nothing answers. */
export function createFakeNetwork({
  isOnline = true,
  httpAdapter = failRequest,
  openSocket = openSilentSocket,
}: FakeNetworkOptions = {}): FakeNetwork {
  const onlineState = createStore(() => isOnline);

  const onDisconnect = (listener: () => void): Unsubscribe =>
    onlineState.subscribe((isNowOnline) => !isNowOnline && listener());

  const sendWhileOnline: AxiosAdapter = async (config) => {
    if (!onlineState.getState()) {
      return failRequest(config);
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    config.signal?.addEventListener?.('abort', abortRequest);
    const unsubscribe = onDisconnect(abortRequest);
    try {
      return await httpAdapter({ ...config, signal: controller.signal });
    } catch (error) {
      const wasDisconnected = controller.signal.aborted && !config.signal?.aborted;
      return wasDisconnected ? failRequest(config) : Promise.reject(error);
    } finally {
      unsubscribe();
    }
  };

  const openSocketWhileOnline: Network['openSocket'] = (url, listeners) => {
    if (!onlineState.getState()) {
      const timer = setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
      return { send() {}, close: () => clearTimeout(timer) };
    }
    const unsubscribe = onDisconnect(() => {
      socket.close();
      handleClose(ABNORMAL_CLOSE_CODE);
    });
    function handleClose(code: number): void {
      unsubscribe();
      listeners.onClose(code);
    }
    const socket = openSocket(url, { ...listeners, onClose: handleClose });
    return {
      send: (text) => socket.send(text),
      close() {
        unsubscribe();
        socket.close();
      },
    };
  };

  return {
    isOnline: onlineState.getState,
    subscribe: onlineState.subscribe,
    setOnline: onlineState.setState,
    httpAdapter: sendWhileOnline,
    openSocket: openSocketWhileOnline,
  };
}
