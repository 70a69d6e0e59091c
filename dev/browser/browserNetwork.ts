import { getAdapter } from 'axios';

import { openWebSocket } from '../../services/device/openWebSocket';
import { createFakeNetwork, type FakeNetwork } from '../standIns/fakeNetwork';

export function createBrowserNetwork(): FakeNetwork {
  const network = createFakeNetwork({ httpAdapter: getAdapter('xhr'), openSocket: openWebSocket });

  // The image component fetches the server's photos itself, and airplane mode must stop that too.
  const fetchInBrowser = window.fetch.bind(window);
  window.fetch = async (resource, options) => {
    if (!network.isOnline() && new Headers(options?.headers).has('Authorization')) {
      throw new TypeError(`Cannot fetch url=${String(resource)} in airplane mode`);
    }
    return fetchInBrowser(resource, options);
  };

  return network;
}
