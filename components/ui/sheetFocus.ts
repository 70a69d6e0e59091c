import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { create } from 'zustand';

/** A screen reader cannot focus a view that is still fading in. */
const FOCUS_DELAY_MS = 300;

const useOpenSheetCount = create(() => 0);

export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

/** Counts a sheet as open, and moves a screen reader to the view that gets the returned ref. */
export function useSheetFocus(isOpen: boolean): RefObject<View | null> {
  const titleRef = useRef<View>(null);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    useOpenSheetCount.setState((count) => count + 1);
    const timer = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, [isOpen]);

  return titleRef;
}
