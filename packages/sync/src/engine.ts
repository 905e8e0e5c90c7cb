import { ApiError, type Change, getErrorCode, limits, type PulledRecord, type Schemas } from "@mantel/api";
import { createStore } from "zustand/vanilla";

import { splitIntoBatches } from "./batches";
import { Outbox, type OutboxEntry } from "./outbox";
import { applyMutations } from "./overlay";
import type { RecordReference } from "./records";
import { Replica } from "./replica";
import {
  getScopePrefix,
  type KeyValueStorage,
  MAX_VALUE_LENGTH,
  StorageError,
  type SyncScope,
} from "./storage";
import type { SyncTransport } from "./transport";
import { createView, EMPTY_VIEW, type RecordsView, updateView } from "./view";

const MAX_PUSH_CHANGE_COUNT = limits.PushRequest.mutations.maxItems;
// At 3 bytes per UTF-16 code unit, this stays below the server's 2 MB.
const MAX_PUSH_LENGTH = 650_000;
const INVALID_REQUEST_STATUSES: (number | null)[] = [400, 413, 422];
const STORAGE_ERROR_CODE = "storage_error";

export interface SyncState extends RecordsView {
  /** False until the first download has finished. */
  hasReplica: boolean;
  /** The newest `changed_at` in the replica, in milliseconds since the Unix epoch. */
  newestChangedAt: number;
  lastSyncedAt: number | null;
  pendingEntries: readonly OutboxEntry[];
  rejectedEntries: readonly OutboxEntry[];
  /** The error code of the latest sync, or null if it succeeded. */
  failureCode: string | null;
  hasStorageError: boolean;
}

export interface SyncEngineOptions {
  scope: SyncScope;
  memberId: string;
  storage: KeyValueStorage;
  transport: SyncTransport;
  getTime: () => number;
  createId: () => string;
}

/** Keeps one household's replica and outbox, and is the only writer of their storage keys. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    ...EMPTY_VIEW,
    hasReplica: false,
    newestChangedAt: 0,
    lastSyncedAt: null,
    pendingEntries: [],
    rejectedEntries: [],
    failureCode: null,
    hasStorageError: false,
  }));

  private readonly replica: Replica;
  private readonly outbox: Outbox;
  /** A full sync in progress. The old replica stays in use until its last page has arrived. */
  private download: { records: PulledRecord[]; cursor: string } | null = null;
  private activeSync: Promise<boolean> | null = null;
  private isSyncRequested = false;
  private replicaSave: Promise<void> = Promise.resolve();
  private isClosed = false;

  private constructor(private readonly options: SyncEngineOptions) {
    const prefix = getScopePrefix(options.scope);
    this.replica = new Replica(options.storage, `${prefix}replica/`);
    this.outbox = new Outbox(options.storage, `${prefix}outbox/`);
  }

  static async open(options: SyncEngineOptions): Promise<SyncEngine> {
    const engine = new SyncEngine(options);
    await Promise.all([engine.replica.load(), engine.outbox.load()]);
    engine.publishAllRecords();
    return engine;
  }

  /** Shows `changes` at once and queues them. They are atomic unless they exceed one mutation's size. */
  mutate(changes: readonly Change[]): void {
    const effectiveChanges = changes.filter((change) => Object.keys(change.fields).length > 0);
    if (effectiveChanges.length === 0 || this.isClosed) {
      return;
    }
    const updatedAt = this.getNextTimestamp();
    const batchLimits = { maxLength: MAX_VALUE_LENGTH, maxCount: MAX_PUSH_CHANGE_COUNT };
    for (const batch of splitIntoBatches(effectiveChanges, batchLimits)) {
      this.outbox.append({ id: this.options.createId(), updated_at: updatedAt, changes: batch });
    }
    this.publish(effectiveChanges);
    this.saveOutboxInBackground();
  }

  retryRejected(entry: OutboxEntry): void {
    this.mutate(entry.mutation.changes);
    this.discardRejected(entry);
  }

  discardRejected(entry: OutboxEntry): void {
    this.outbox.remove(entry);
    this.publish([]);
    this.saveOutboxInBackground();
  }

  /** Pushes and pulls, once more if a sync is already running. Resolves to whether it succeeded. */
  sync(): Promise<boolean> {
    this.isSyncRequested = true;
    this.activeSync ??= this.runSyncLoop();
    return this.activeSync;
  }

  /** Syncs, and throws if mutations are still unsent. For an action that would lose or omit them. */
  async sendPending(): Promise<void> {
    await this.sync();
    const { pendingEntries, failureCode } = this.store.getState();
    if (failureCode !== null && pendingEntries.length > 0) {
      throw new ApiError(failureCode, null);
    }
  }

  /** Stops the engine. Once this resolves, the engine writes nothing more to storage. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.outbox.save(), this.replicaSave]);
  }

  /** Exceeds every `changed_at` seen, so that an edit outranks the value it replaces despite a slow clock. */
  private getNextTimestamp(): string {
    const previous = this.outbox.getPendingEntries().at(-1)?.mutation.updated_at;
    const time = Math.max(
      this.options.getTime(),
      previous ? Date.parse(previous) : 0,
      this.replica.newestChangedAt + 1,
    );
    return new Date(time).toISOString();
  }

  private async runSyncLoop(): Promise<boolean> {
    let failureCode: string | null;
    do {
      this.isSyncRequested = false;
      failureCode = await this.syncOnce().then(
        () => null,
        (error: unknown) => (error instanceof StorageError ? STORAGE_ERROR_CODE : getErrorCode(error)),
      );
      this.store.setState({ failureCode, hasStorageError: failureCode === STORAGE_ERROR_CODE });
    } while (this.isSyncRequested && !this.isClosed);
    this.activeSync = null;
    return failureCode === null;
  }

  private async syncOnce(): Promise<void> {
    const entries = this.outbox.getPendingEntries();
    await this.writeStorage(() => this.outbox.save());

    const acknowledgedEntries: OutboxEntry[] = [];
    const batches = splitIntoBatches(entries, {
      maxLength: MAX_PUSH_LENGTH,
      maxCount: MAX_PUSH_CHANGE_COUNT,
      getCount: (entry) => entry.mutation.changes.length,
    });
    for (const batch of batches) {
      acknowledgedEntries.push(...(await this.pushEntries(batch)));
    }

    await this.pullAllPages();

    // Only now does the stored replica include these mutations.
    if (acknowledgedEntries.length > 0) {
      acknowledgedEntries.forEach((entry) => this.outbox.remove(entry));
      this.publish(acknowledgedEntries.flatMap((entry) => entry.mutation.changes));
    }
    await this.writeStorage(() => this.outbox.save());
  }

  /** Returns the entries that the server applied, and marks the others as rejected. */
  private async pushEntries(entries: OutboxEntry[]): Promise<OutboxEntry[]> {
    const rejections = await this.requestPush(entries);
    const codes = new Map(rejections.map(({ mutation_id, code }) => [mutation_id, code]));
    for (const entry of entries) {
      const code = codes.get(entry.mutation.id);
      if (code) {
        this.outbox.reject(entry, code);
        this.publish(entry.mutation.changes);
      }
    }
    return entries.filter((entry) => !codes.has(entry.mutation.id));
  }

  private async requestPush(entries: OutboxEntry[]): Promise<Schemas["Rejection"][]> {
    this.throwIfClosed();
    try {
      return await this.options.transport.push(entries.map((entry) => entry.mutation));
    } catch (error) {
      if (!(error instanceof ApiError && INVALID_REQUEST_STATUSES.includes(error.status))) {
        throw error;
      }
      // The server refused the request as a whole. Sending singly keeps its cause from blocking the rest.
      const rejections: Schemas["Rejection"][] = [];
      for (const entry of entries) {
        const rejection = { mutation_id: entry.mutation.id, code: error.code };
        rejections.push(...(entries.length === 1 ? [rejection] : await this.requestPush([entry])));
      }
      return rejections;
    }
  }

  private async pullAllPages(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      this.throwIfClosed();
      const page = await this.options.transport.pull(
        this.download?.cursor ?? this.replica.checkpoint?.cursor,
      );
      const checkpoint = { cursor: page.cursor, syncedAt: this.options.getTime() };
      hasMore = page.has_more;

      if (page.is_full_sync || this.download) {
        const earlierRecords = page.is_full_sync ? [] : (this.download?.records ?? []);
        this.download = { records: earlierRecords.concat(page.records), cursor: page.cursor };
        if (hasMore) {
          continue;
        }
        this.replica.clear();
        this.replica.applyRecords(this.download.records, checkpoint);
        this.download = null;
        this.publishAllRecords();
      } else {
        this.replica.applyRecords(page.records, checkpoint);
        this.publish(page.records);
      }
      this.replicaSave = this.writeStorage(() => this.replica.save());
      await this.replicaSave;
    }
  }

  private publishAllRecords(): void {
    const pendingChanges = this.outbox.getPendingEntries().flatMap((entry) => entry.mutation.changes);
    this.publish(pendingChanges, createView(this.replica.getAllRecords()));
  }

  /** Recomputes the records of `references` over `view`, and updates the store. */
  private publish(references: readonly RecordReference[], view: RecordsView = this.store.getState()): void {
    const pendingEntries = this.outbox.getPendingEntries();
    const updates = applyMutations(
      references,
      (reference) => this.replica.getRecord(reference),
      pendingEntries.map((entry) => entry.mutation),
      this.options.memberId,
    );
    this.store.setState({
      ...updateView(view, updates),
      hasReplica: this.replica.checkpoint !== null,
      newestChangedAt: this.replica.newestChangedAt,
      lastSyncedAt: this.replica.checkpoint?.syncedAt ?? null,
      pendingEntries,
      rejectedEntries: this.outbox.getRejectedEntries(),
    });
  }

  private saveOutboxInBackground(): void {
    // writeStorage has already reported the failure in the store, and the next sync saves again.
    this.writeStorage(() => this.outbox.save()).catch(() => undefined);
  }

  private async writeStorage(write: () => Promise<void>): Promise<void> {
    this.throwIfClosed();
    try {
      await write();
    } catch (cause) {
      this.store.setState({ hasStorageError: true });
      throw new StorageError("A storage write failed", { cause });
    }
  }

  private throwIfClosed(): void {
    if (this.isClosed) {
      throw new Error("The sync engine is closed");
    }
  }
}
