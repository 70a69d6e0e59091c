import type { ImageCache } from '../device/imageCache';
import type { Session } from './createSession';

/** A cached image is shown without a request, so the server cannot refuse it to the next user. */
export function clearImagesOnSignOut(imageCache: ImageCache, session: Session): void {
  session.subscribe(({ status }) => {
    if (status === 'signedOut') {
      void imageCache.clear();
    }
  });
}
