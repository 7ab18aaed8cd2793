import type { KeyValueStorage } from '../../src/device/storage.ts';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.values.set(key, value);
  removeItem = async (key: string) => void this.values.delete(key);
  clear = async () => this.values.clear();

  getStoredText() {
    return [...this.values.values()].join('\n');
  }
}
