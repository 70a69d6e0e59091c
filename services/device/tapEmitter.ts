import { createEmitter, type Emitter } from '../../utils/emitter';
import type { PushMessage } from './pushGateway';

/** Keeps the latest tap that had no listener, and delivers it once to the next listener. */
export function createTapEmitter(): Pick<Emitter<PushMessage>, 'emit' | 'subscribe'> {
  const taps = createEmitter<PushMessage>();
  let pendingMessage: PushMessage | null = null;

  function emit(message: PushMessage): void {
    pendingMessage = taps.hasListeners() ? null : message;
    taps.emit(message);
  }

  return {
    emit,
    subscribe(listener) {
      const unsubscribe = taps.subscribe(listener);
      if (pendingMessage !== null) {
        emit(pendingMessage);
      }
      return unsubscribe;
    },
  };
}
