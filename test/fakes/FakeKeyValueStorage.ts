import type { KeyValueStorage } from '@/services/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly texts = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  setData(key: string, data: unknown, version = 1) {
    this.texts.set(key, JSON.stringify({ version, data }));
  }

  getData(key: string) {
    return JSON.parse(this.texts.get(key) ?? '{}').data;
  }

  async loadText(key: string) {
    if (this.failsReads) throw new Error(`Injected read failure for key ${key}`);
    return this.texts.get(key) ?? null;
  }

  async saveText(key: string, text: string) {
    if (this.failsWrites) throw new Error(`Injected write failure for key ${key}`);
    this.texts.set(key, text);
  }

  async deleteText(key: string) {
    if (this.failsWrites) throw new Error(`Injected delete failure for key ${key}`);
    this.texts.delete(key);
  }

  async listKeys() {
    if (this.failsReads) throw new Error('Injected failure of listKeys');
    return [...this.texts.keys()];
  }
}
