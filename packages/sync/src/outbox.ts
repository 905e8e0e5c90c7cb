import type { Mutation } from "@mantel/api";

import { type KeyValueStorage, readIndexedValues } from "./storage";

export interface OutboxEntry {
  readonly sequence: number;
  readonly mutation: Mutation;
  /** Set once the server has refused the mutation. */
  readonly rejectionCode: string | null;
}

/** Mutations that the replica does not yet include, in order, with one storage key each. */
export class Outbox {
  private entries = new Map<number, OutboxEntry>();
  private unsavedSequences = new Set<number>();
  private nextSequence = 0;
  private lastSave: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    for (const [sequence, value] of await readIndexedValues(this.storage, this.prefix)) {
      this.entries.set(sequence, JSON.parse(value));
      this.nextSequence = sequence + 1;
    }
  }

  getPendingEntries(): OutboxEntry[] {
    return [...this.entries.values()].filter((entry) => entry.rejectionCode === null);
  }

  getRejectedEntries(): OutboxEntry[] {
    return [...this.entries.values()].filter((entry) => entry.rejectionCode !== null);
  }

  append(mutation: Mutation): void {
    this.setEntry({ sequence: this.nextSequence++, mutation, rejectionCode: null });
  }

  reject(entry: OutboxEntry, rejectionCode: string): void {
    this.setEntry({ ...entry, rejectionCode });
  }

  remove({ sequence }: OutboxEntry): void {
    this.entries.delete(sequence);
    this.unsavedSequences.add(sequence);
  }

  /** Stores every change since the last successful save. Calls run one after another. */
  save(): Promise<void> {
    const writeEntries = (): Promise<void> => this.writeUnsavedEntries();
    this.lastSave = this.lastSave.then(writeEntries, writeEntries);
    return this.lastSave;
  }

  private setEntry(entry: OutboxEntry): void {
    this.entries.set(entry.sequence, entry);
    this.unsavedSequences.add(entry.sequence);
  }

  private async writeUnsavedEntries(): Promise<void> {
    // The Set's iterator also visits entries that are added while a write is in progress.
    for (const sequence of this.unsavedSequences) {
      const entry = this.entries.get(sequence);
      const key = this.prefix + sequence;
      await (entry ? this.storage.setItem(key, JSON.stringify(entry)) : this.storage.multiRemove([key]));
      if (this.entries.get(sequence) === entry) {
        this.unsavedSequences.delete(sequence);
      }
    }
  }
}
