import type { PushGateway, PushMessage } from '../../services/device/pushGateway';
import { createTapEmitter } from '../../services/device/tapEmitter';
import { createEmitter } from '../../utils/emitter';
import { createObservableValue, type ObservableValue } from '../../utils/observableValue';
import {
  createFakePermission,
  type FakePermission,
  type FakePermissionOptions,
} from './fakePermission';

export interface FakePushGateway extends PushGateway {
  permission: FakePermission;
  /** The phone's notification list, oldest first. */
  shownMessages: ObservableValue<PushMessage[]>;
  /** A call made before the app renders is the tap that launched it. */
  tapMessage(message: PushMessage): void;
}

export function createFakePushGateway(options: FakePermissionOptions = {}): FakePushGateway {
  const permission = createFakePermission(options);
  const receipts = createEmitter<PushMessage>();
  const taps = createTapEmitter();
  const shownMessages = createObservableValue<PushMessage[]>([]);

  return {
    permission,
    shownMessages,
    register: permission.request,
    getPermissionStatus: permission.getStatus,
    async show(message) {
      receipts.emit(message);
      if ((await permission.getStatus()) === 'granted') {
        shownMessages.set([...shownMessages.get(), message]);
      }
    },
    onReceive: receipts.subscribe,
    onTap: taps.subscribe,
    dismissAll: async () => shownMessages.set([]),
    tapMessage(message) {
      shownMessages.set(shownMessages.get().filter(({ id }) => id !== message.id));
      taps.emit(message);
    },
  };
}
