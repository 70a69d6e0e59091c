import type { DeviceServices } from '../../services/device/deviceServices';
import { connectDeviceSettings } from '../controls/connectDeviceSettings';
import { createFakeDevice } from '../standIns/createFakeDevice';
import { createFakeCamera } from '../standIns/fakeCamera';
import type { FakePushGateway } from '../standIns/fakePushGateway';
import { createFakeSecureStore } from '../standIns/fakeStorage';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserNetwork } from './browserNetwork';
import { createBrowserPhotoProcessor } from './browserPhotoProcessor';
import { browserPickers } from './browserPickers';
import { createBrowserPushGateway } from './browserPushGateway';
import { createBrowserStorage } from './browserStorage';
import { browserClipboard, browserSystemApps, createBrowserSharing } from './browserSystem';
import { drawWaybillPhoto } from './drawWaybillPhoto';

export interface BrowserDevice extends DeviceServices {
  push: FakePushGateway;
}

/** A phone whose storage, files and settings survive a reload, which is therefore an app restart. */
export async function createBrowserDevice(): Promise<BrowserDevice> {
  const files = await createBrowserFileStorage();
  const device = createFakeDevice({
    camera: createFakeCamera({ createPhotoUri: drawWaybillPhoto }),
    files,
    network: createBrowserNetwork(),
    photos: createBrowserPhotoProcessor(files),
    pickers: browserPickers,
    push: createBrowserPushGateway(),
    secureStore: createFakeSecureStore(createBrowserStorage('secureStore/')),
    storage: createBrowserStorage('storage/'),
  });
  connectDeviceSettings(device);

  return {
    ...device,
    clipboard: browserClipboard,
    sharing: createBrowserSharing(files),
    systemApps: browserSystemApps,
  };
}
