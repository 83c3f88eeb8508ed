import type { KeyValueStorage } from '@/core/storage/key-value-storage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  shouldFailRead = (key: string) => false;
  shouldFailWrite = (key: string) => false;

  /** Returns what a launch after a crash at this moment would find. */
  clone(): MemoryStorage {
    const copy = new MemoryStorage();
    this.entries.forEach((value, key) => copy.entries.set(key, value));
    return copy;
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getItem(key: string) {
    if (this.shouldFailRead(key)) throw new Error(`Read of ${key} failed`);
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Write of ${key} failed`);
    this.entries.set(key, value);
  }

  async removeItem(key: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Removal of ${key} failed`);
    this.entries.delete(key);
  }
}
