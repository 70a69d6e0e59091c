import type { PushMessage } from '../../services/device/pushGateway';
import { createFakePushGateway, type FakePushGateway } from '../standIns/fakePushGateway';
import { showSystemBanner, visibleBanner } from './systemBanner';

const LAUNCH_MESSAGE_KEY = 'launchMessage';

/** Restarts the app as a tap on `message` would start it. */
export function launchFromMessage(message: PushMessage): void {
  sessionStorage.setItem(LAUNCH_MESSAGE_KEY, JSON.stringify(message));
  location.assign('/');
}

export function createBrowserPushGateway(): FakePushGateway {
  const push = createFakePushGateway();

  let shownCount = 0;
  push.shownMessages.subscribe((messages) => {
    const addedMessage = messages[shownCount];
    shownCount = messages.length;
    if (addedMessage === undefined) {
      visibleBanner.setState(null);
    } else {
      showSystemBanner({ ...addedMessage, onPress: () => push.tapMessage(addedMessage) });
    }
  });

  const launchMessage = sessionStorage.getItem(LAUNCH_MESSAGE_KEY);
  if (launchMessage !== null) {
    sessionStorage.removeItem(LAUNCH_MESSAGE_KEY);
    push.tapMessage(JSON.parse(launchMessage));
  }
  return push;
}
