/** The Keychain or Keystore. It is empty on the first launch after an install. */
export interface SecureStore {
  /** Rejects while the store is locked, which does not mean that the value is absent. */
  getString(key: string): Promise<string | null>;
  /** `key` may contain letters, digits, `.`, `-` and `_`. */
  setString(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
