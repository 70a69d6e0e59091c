import { createStore } from 'zustand/vanilla';

import type { PushGateway, PushMessage } from './pushGateway';

export interface PushEvents extends Pick<PushGateway, 'onReceive' | 'onTap'> {
  reportReceipt(message: PushMessage): void;
  reportTap(message: PushMessage): void;
}

export function createPushEvents(): PushEvents {
  const lastReceipt = createStore<PushMessage | null>(() => null);
  const pendingTap = createStore<PushMessage | null>(() => null);

  return {
    reportReceipt: (message) => lastReceipt.setState(message),
    reportTap: (message) => pendingTap.setState(message),
    onReceive: (handler) => lastReceipt.subscribe((message) => message && handler(message)),
    onTap(handler) {
      function deliverTap(message: PushMessage | null): void {
        if (message !== null) {
          pendingTap.setState(null);
          handler(message);
        }
      }
      deliverTap(pendingTap.getState());
      return pendingTap.subscribe(deliverTap);
    },
  };
}
