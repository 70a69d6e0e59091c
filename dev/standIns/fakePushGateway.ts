import { createStore } from 'zustand/vanilla';

import type { PushGateway, PushMessage } from '../../services/device/pushGateway';
import { createPushEvents } from '../../services/device/pushEvents';
import type { ReadonlyStore } from '../../utils/readonlyStore';
import {
  createFakePermission,
  type FakePermission,
  type FakePermissionOptions,
} from './fakePermission';

export interface FakePushGateway extends PushGateway {
  permission: FakePermission;
  /** The phone's notification list, oldest first. */
  shownMessages: ReadonlyStore<PushMessage[]>;
  /** A call made before the app renders is the tap that launched it. */
  tapMessage(message: PushMessage): void;
}

export function createFakePushGateway(options: FakePermissionOptions = {}): FakePushGateway {
  const permission = createFakePermission(options);
  const events = createPushEvents();
  const shownMessages = createStore<PushMessage[]>(() => []);

  return {
    permission,
    shownMessages,
    register: permission.request,
    getPermissionStatus: permission.getStatus,
    async show(message) {
      events.reportReceipt(message);
      if ((await permission.getStatus()) === 'granted') {
        shownMessages.setState((messages) => [...messages, message], true);
      }
    },
    onReceive: events.onReceive,
    onTap: events.onTap,
    dismissAll: async () => shownMessages.setState([], true),
    tapMessage(message) {
      shownMessages.setState((messages) => messages.filter(({ id }) => id !== message.id), true);
      events.reportTap(message);
    },
  };
}
