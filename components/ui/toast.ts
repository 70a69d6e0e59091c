import { createEmitter } from '../../utils/emitter';

export interface ToastRequest {
  type: 'success' | 'error';
  title: string;
  message: string | undefined;
}

/** `OverlayHost` shows each request, with a haptic and a screen reader announcement. */
export const toastRequests = createEmitter<ToastRequest>();

export function showSuccessToast(title: string, message?: string): void {
  toastRequests.emit({ type: 'success', title, message });
}

export function showErrorToast(title: string, message?: string): void {
  toastRequests.emit({ type: 'error', title, message });
}
