import type { PulledRecord } from "@mantel/api";

import { splitIntoBatches } from "./batches";
import type { RecordReference, StoredRecord } from "./records";
import { type KeyValueStorage, listKeys, MAX_VALUE_LENGTH, readIndexedValues } from "./storage";

// Leaves room for records to grow, so that an edit rarely splits its shard.
const SHARD_FILL_LENGTH = 60_000;

interface Shard {
  index: number;
  records: Set<StoredRecord>;
}

interface Checkpoint {
  cursor: string;
  syncedAt: number;
}

/** The device's copy of the server's records, stored in shards so that a change rewrites one small value. */
export class Replica {
  checkpoint: Checkpoint | null = null;
  newestChangedAt = 0;

  private tables = new Map<string, Map<string, { record: StoredRecord; shard: Shard }>>();
  private lastShard: Shard = { index: 0, records: new Set() };
  private unsavedShards = new Set<Shard>();
  private hasObsoleteValues = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    const [checkpoint, shardValues] = await Promise.all([
      this.storage.getItem(this.checkpointKey),
      readIndexedValues(this.storage, this.shardPrefix),
    ]);
    // Shards without a checkpoint are the remains of an interrupted full sync.
    if (checkpoint === null) {
      return;
    }
    this.checkpoint = JSON.parse(checkpoint);
    for (const [index, value] of shardValues) {
      this.lastShard = { index, records: new Set() };
      for (const record of JSON.parse(value) as StoredRecord[]) {
        // An interrupted split leaves a record in two shards.
        const duplicate = this.getTable(record.type).get(record.id);
        if (!duplicate || duplicate.record.changed_at < record.changed_at) {
          this.assignToShard(record, this.lastShard);
        }
      }
    }
  }

  getRecord({ type, id }: RecordReference): StoredRecord | undefined {
    return this.tables.get(type)?.get(id)?.record;
  }

  getAllRecords(): StoredRecord[] {
    const records: StoredRecord[] = [];
    this.tables.forEach((table) => table.forEach(({ record }) => records.push(record)));
    return records;
  }

  /** Forgets every record. The next save removes them from storage. */
  clear(): void {
    this.tables = new Map();
    this.lastShard = { index: 0, records: new Set() };
    this.unsavedShards = new Set();
    this.newestChangedAt = 0;
    this.hasObsoleteValues = true;
  }

  /** Records of unknown types are kept too, because the cursor moves past them and a later app needs them. */
  applyRecords(pulledRecords: readonly PulledRecord[], checkpoint: Checkpoint): void {
    for (const { type, id, changed_at, changed_by, fields } of pulledRecords) {
      const record = { deleted: false, ...fields, type, id, changed_at: Date.parse(changed_at), changed_by };
      const shard = this.getTable(type).get(id)?.shard ?? this.lastShard;
      this.assignToShard(record, shard);
      this.unsavedShards.add(shard);
    }
    this.checkpoint = checkpoint;
  }

  /** Stores the shards, then the cursor, so that a crash between writes only repeats a pull. */
  async save(): Promise<void> {
    if (this.hasObsoleteValues) {
      await this.erase();
      this.hasObsoleteValues = false;
    }
    [...this.unsavedShards].forEach((shard) => this.splitIfOversized(shard));
    // Newest first: a split's new shards must exist before the old one loses their records.
    for (const shard of [...this.unsavedShards].sort((first, second) => second.index - first.index)) {
      await this.storage.setItem(this.shardPrefix + shard.index, JSON.stringify([...shard.records]));
      this.unsavedShards.delete(shard);
    }
    await this.storage.setItem(this.checkpointKey, JSON.stringify(this.checkpoint));
  }

  private async erase(): Promise<void> {
    await this.storage.multiRemove([this.checkpointKey]);
    await this.storage.multiRemove(await listKeys(this.storage, this.shardPrefix));
  }

  private get checkpointKey(): string {
    return `${this.prefix}checkpoint`;
  }

  private get shardPrefix(): string {
    return `${this.prefix}shard/`;
  }

  private getTable(type: string): Map<string, { record: StoredRecord; shard: Shard }> {
    let table = this.tables.get(type);
    if (!table) {
      table = new Map();
      this.tables.set(type, table);
    }
    return table;
  }

  private assignToShard(record: StoredRecord, shard: Shard): void {
    const table = this.getTable(record.type);
    const previous = table.get(record.id);
    previous?.shard.records.delete(previous.record);
    table.set(record.id, { record, shard });
    shard.records.add(record);
    this.newestChangedAt = Math.max(this.newestChangedAt, record.changed_at);
  }

  private splitIfOversized(shard: Shard): void {
    if (JSON.stringify([...shard.records]).length <= MAX_VALUE_LENGTH) {
      return;
    }
    for (const records of splitIntoBatches(shard.records, { maxLength: SHARD_FILL_LENGTH }).slice(1)) {
      this.lastShard = { index: this.lastShard.index + 1, records: new Set() };
      this.unsavedShards.add(this.lastShard);
      records.forEach((record) => this.assignToShard(record, this.lastShard));
    }
  }
}
