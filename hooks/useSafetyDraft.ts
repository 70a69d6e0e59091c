import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { SafetyCategory } from '../services/api/generated';
import type { SafetyDraft } from '../store/createSafetyDrafts';
import { useServices } from './useServices';
import { useStores } from './useStores';

export function useSafetyDraft(category: SafetyCategory): SafetyDraft | undefined {
  const { safetyDrafts } = useStores();
  return useSyncExternalStore(safetyDrafts.subscribe, () => safetyDrafts.find(category));
}

/** Opens the photo library for at most the given number of photos, and adds the chosen ones. */
export function useAddLibraryPhotos(
  category: SafetyCategory,
): UseMutationResult<void, Error, number> {
  const { device } = useServices();
  const { safetyDrafts } = useStores();
  return useMutation({
    mutationFn: async (maxCount: number) =>
      safetyDrafts.addLibraryPhotos(category, await device.pickers.pickPhotos(maxCount)),
  });
}

/** Returns the route's `category` parameter, if it names a category. */
export function useSafetyCategoryParam(): SafetyCategory | undefined {
  const params = useLocalSearchParams<{ category?: string }>();
  return Object.values(SafetyCategory).find((category) => category === params.category);
}
