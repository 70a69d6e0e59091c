import { Image } from 'expo-image';

import type { ImageCache } from '../imageCache';

export const nativeImageCache: ImageCache = {
  clear: () => Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
