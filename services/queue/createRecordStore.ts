import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/keyValueStorage';
import type { Unsubscribe } from '../device/subscription';

export interface RecordStore<Value> {
  /** Returns the same array until the records change. */
  getAll(): readonly Value[];
  /** Persists `values`, then publishes them. Throws, changing nothing, when the write fails. */
  save(values: readonly Value[]): void;
  /** Publishes `values` even when the write fails. For changes that are safe to repeat. */
  saveIfPossible(values: readonly Value[]): void;
  subscribe(listener: () => void): Unsubscribe;
}

interface StoredRecord<Value> {
  version: number;
  value: Value;
}

function readRecords<Value>(storage: KeyValueStorage, key: string): StoredRecord<Value>[] {
  const text = storage.getString(key) ?? '[]';
  try {
    return (JSON.parse(text) as StoredRecord<Value>[]).filter((record) => 'version' in record);
  } catch {
    // The next save replaces the text, so keep a copy that can be recovered.
    storage.setString(`${key}.unreadable`, text);
    return [];
  }
}

/**
 * A persistent, observable list under `key`. A record of another `version` was written by another
 * release of the app: it is not returned, and stays in `storage` unchanged.
 */
export function createRecordStore<Value>(
  storage: KeyValueStorage,
  key: string,
  version: number,
): RecordStore<Value> {
  const records = readRecords<Value>(storage, key);
  const otherVersionRecords = records.filter((record) => record.version !== version);
  const store = createStore<readonly Value[]>(() =>
    records.filter((record) => record.version === version).map((record) => record.value),
  );

  function writeRecords(values: readonly Value[]): void {
    const currentRecords = values.map((value) => ({ version, value }));
    storage.setString(key, JSON.stringify([...otherVersionRecords, ...currentRecords]));
  }

  return {
    getAll: store.getState,
    subscribe: store.subscribe,
    save(values) {
      writeRecords(values);
      store.setState(values, true);
    },
    saveIfPossible(values) {
      try {
        writeRecords(values);
      } catch (error) {
        console.warn(`Could not persist key=${key}`, error);
      }
      store.setState(values, true);
    },
  };
}
