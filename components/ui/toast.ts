import { createStore } from 'zustand/vanilla';

export interface ToastRequest {
  type: 'success' | 'error';
  title: string;
  message: string | undefined;
}

/** `OverlayHost` shows each request, with a haptic and a screen reader announcement. */
export const lastToastRequest = createStore<ToastRequest | null>(() => null);

export function showSuccessToast(title: string, message?: string): void {
  lastToastRequest.setState({ type: 'success', title, message });
}

export function showErrorToast(title: string, message?: string): void {
  lastToastRequest.setState({ type: 'error', title, message });
}
