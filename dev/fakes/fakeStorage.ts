import type { KeyValueStorage } from '@/services/storage/types';
import { FaultInjector } from './faultInjector';

export class FakeStorage extends FaultInjector implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly writtenKeys: string[] = [];

  async getItem(key: string): Promise<string | null> {
    await this.applyFaults();
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.applyFaults();
    this.writtenKeys.push(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.applyFaults();
    this.values.delete(key);
  }
}
