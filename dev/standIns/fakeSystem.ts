/** These record what the app asked of the phone. */
import type { Sharing } from '../../services/device/sharing';
import type { Clipboard, HapticKind, Haptics, SystemApps } from '../../services/device/system';

function createRecorder(values: string[]): (value: string) => Promise<void> {
  return async (value) => {
    values.push(value);
  };
}

export interface FakeSharing extends Sharing {
  sharedFileNames: string[];
  sharedTexts: string[];
  openedPdfNames: string[];
}

export function createFakeSharing(): FakeSharing {
  const records = { sharedFileNames: [], sharedTexts: [], openedPdfNames: [] };
  return {
    ...records,
    shareFile: createRecorder(records.sharedFileNames),
    shareText: createRecorder(records.sharedTexts),
    openPdf: createRecorder(records.openedPdfNames),
  };
}

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: createRecorder(copiedTexts) };
}

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, play: (kind) => playedKinds.push(kind) };
}

export interface FakeSystemApps extends SystemApps {
  calledNumbers: string[];
  wasSettingsOpened(): boolean;
}

export function createFakeSystemApps(): FakeSystemApps {
  const calledNumbers: string[] = [];
  let wasSettingsOpened = false;
  return {
    calledNumbers,
    callPhone: createRecorder(calledNumbers),
    async openSettings() {
      wasSettingsOpened = true;
    },
    wasSettingsOpened: () => wasSettingsOpened,
  };
}
