/** Synchronous storage: a value is persisted when `setString` returns. */
export interface KeyValueStorage {
  getString(key: string): string | null;
  /** Throws when the value could not be written. */
  setString(key: string, value: string): void;
  remove(key: string): void;
}
