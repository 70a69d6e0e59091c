import type { Session } from '../../services/session/createSession';
import { launchFromMessage } from '../browser/browserPushGateway';
import type { FakePushGateway } from '../standIns/fakePushGateway';
import type { DeviceControls } from './deviceControls';
import { updateDeviceSettings } from './deviceSettingsStore';

export function createDeviceControls(push: FakePushGateway, session: Session): DeviceControls {
  return {
    updateSettings: updateDeviceSettings,
    async signIn({ email, password }) {
      await session.restore();
      if (session.getState().user !== null) {
        await session.signOut();
      }
      await session.signIn({ email, password });
    },
    listNotifications: push.shownMessages.getState,
    tapNotification: push.tapMessage,
    launchFromNotification: launchFromMessage,
  };
}
