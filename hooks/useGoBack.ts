import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the screen. A deep link can open it with no history to pop. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
