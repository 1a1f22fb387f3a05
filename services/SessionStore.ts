import AsyncStorage from '@react-native-async-storage/async-storage';
import { EventEmitter } from '../utils/EventEmitter';

const KEY_PREFIX = 'session:';

async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

export async function deleteSessionData(): Promise<void> {
  const keys = await listStorageKeys();
  await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
}

/** JSON key-value storage for the signed-in user. It is loaded at startup, so reads are synchronous. */
export class SessionStore {
  readonly changes = new EventEmitter();
  private readonly values = new Map<string, unknown>();
  private isClosed = false;

  /** Skips an unreadable entry, so that one bad value cannot hide the cached pickup codes. */
  static async load(onError: (error: unknown) => void): Promise<SessionStore> {
    const store = new SessionStore();
    const keys = await listStorageKeys();
    await Promise.all(keys.map(key => store.loadEntry(key).catch(onError)));
    return store;
  }

  listKeys(): string[] {
    return [...this.values.keys()];
  }

  getValue<Value>(key: string): Value | undefined {
    return this.values.get(key) as Value | undefined;
  }

  /** Updates readers immediately and resolves once the value is on disk. `undefined` deletes it. */
  async setValue(key: string, value: unknown): Promise<void> {
    if (this.isClosed) {
      return;
    }
    this.values.set(key, value);
    this.changes.emit();
    await (value === undefined
      ? AsyncStorage.removeItem(KEY_PREFIX + key)
      : AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)));
  }

  /** Ignores later writes, such as those of a response that arrives after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async loadEntry(storageKey: string): Promise<void> {
    const json = await AsyncStorage.getItem(storageKey);
    if (json !== null) {
      this.values.set(storageKey.slice(KEY_PREFIX.length), JSON.parse(json));
    }
  }
}
