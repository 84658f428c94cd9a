import type { KeyValueStorage } from '../../src/services/storage/storage';

export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;

  constructor(initialItems: Record<string, string> = {}) {
    this.items = new Map(Object.entries(initialItems));
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  dumpValues() {
    return [...this.items.values()].join('\n');
  }
}
