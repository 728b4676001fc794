export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be stored, for example on a full disk. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}
