import { randomUUID } from "node:crypto";

import {
  type Change,
  limits,
  type Mutation,
  type PulledRecord,
  type PullResponse,
  type Schedule,
} from "@mantel/api";
import { PARENT_REFERENCES } from "@mantel/sync";

type Fields = Record<string, unknown>;

interface Row {
  type: string;
  id: string;
  fields: Fields;
  timestamps: Record<string, number>;
  changedAt: number;
  changedBy: string | null;
}

class Rejection extends Error {}

const NAME_FIELDS = ["title", "name", "display_name", "store_name"];

/** One household's records, with the real server's merge rule and the validation that tests rely on. */
export class MemoryHousehold {
  readonly id = randomUUID();
  pageSize = 2_000;
  /** Replaced to imitate a restore from backup. */
  epoch = randomUUID();

  private rows = new Map<string, Row>();
  private outcomes = new Map<string, string | null>();
  private changedAt = 0;

  constructor(
    private readonly getTime: () => number,
    private readonly onChange: () => void,
  ) {}

  findFields(type: string, id: string): Fields | undefined {
    return this.rows.get(`${type}/${id}`)?.fields;
  }

  listRecords(type: string): (Fields & { id: string })[] {
    return [...this.rows.values()]
      .filter((row) => row.type === type && !row.fields.deleted)
      .map(({ id, fields }) => ({ ...fields, id }));
  }

  /** Writes fields as the server itself does, outside any mutation. */
  writeFields(type: string, id: string, fields: Fields): void {
    const row = this.rows.get(`${type}/${id}`);
    const merged = { deleted: false, ...row?.fields, ...fields };
    const changedAt = this.advanceClock();
    this.rows.set(`${type}/${id}`, {
      type,
      id,
      timestamps: row?.timestamps ?? {},
      fields: merged,
      changedAt,
      changedBy: null,
    });
    this.onChange();
  }

  push(mutations: Mutation[], memberId: string): { mutation_id: string; code: string }[] {
    const changedAt = this.advanceClock();
    const hasNewMutations = mutations.some(({ id }) => !this.outcomes.has(id));
    const rejections = mutations.flatMap((mutation) => {
      if (!this.outcomes.has(mutation.id)) {
        this.outcomes.set(mutation.id, this.applyMutation(mutation, memberId, changedAt));
      }
      const code = this.outcomes.get(mutation.id);
      return code ? [{ mutation_id: mutation.id, code }] : [];
    });
    if (hasNewMutations) {
      this.onChange();
    }
    return rejections;
  }

  pull(cursor: string | undefined): PullResponse {
    const [epoch, time] = cursor?.split(".") ?? [];
    const since = epoch === this.epoch ? Number(time) : 0;
    const rows = [...this.rows.values()]
      .filter((row) => row.changedAt > since)
      .sort((a, b) => a.changedAt - b.changedAt);
    const pageEnd = rows.slice(0, this.pageSize).at(-1)?.changedAt ?? since;
    const page = rows.filter((row) => row.changedAt <= pageEnd);
    return {
      records: page.map(
        ({ type, id, fields, changedAt, changedBy }) =>
          ({
            type,
            id,
            fields,
            changed_at: new Date(changedAt).toISOString(),
            changed_by: changedBy,
          }) as PulledRecord,
      ),
      cursor: `${this.epoch}.${pageEnd}`,
      has_more: page.length < rows.length,
      is_full_sync: epoch !== this.epoch,
    };
  }

  /** Returns a function that restores the current records, under a new epoch. */
  createBackup(): () => void {
    const [rows, outcomes] = [new Map(this.rows), new Map(this.outcomes)];
    return () => Object.assign(this, { rows, outcomes, epoch: randomUUID() });
  }

  private advanceClock(): number {
    return (this.changedAt = Math.max(this.getTime(), this.changedAt + 1));
  }

  private applyMutation(mutation: Mutation, memberId: string, changedAt: number): string | null {
    const previousRows = new Map(this.rows);
    try {
      for (const change of mutation.changes) {
        this.validateChange(change, memberId);
        this.mergeChange(change, Math.min(Date.parse(mutation.updated_at), changedAt), memberId, changedAt);
      }
      return null;
    } catch (error) {
      if (!(error instanceof Rejection)) {
        throw error;
      }
      this.rows = previousRows;
      return error.message;
    }
  }

  private validateChange(change: Change, memberId: string): void {
    const values: Fields = { ...change.defaults, ...change.fields };
    for (const name of NAME_FIELDS.map((field) => values[field]).filter(
      (value) => typeof value === "string",
    )) {
      if (name.trim() === "" || Array.from(name).length > limits.TaskFields.title.maxLength) {
        throw new Rejection(name.trim() === "" ? "string_too_short" : "string_too_long");
      }
    }
    const schedule = values.schedule as Schedule | undefined;
    if (schedule && schedule.end < schedule.start) {
      throw new Rejection("end_before_start");
    }
    if (change.type === "sharing_plan" && this.findFields("household", this.id)?.owner_id !== memberId) {
      throw new Rejection("owner_only");
    }
    for (const { childType, field, parentType } of PARENT_REFERENCES) {
      if (
        childType === change.type &&
        values[field] &&
        !this.findFields(parentType, values[field] as string)
      ) {
        throw new Rejection("invalid_reference");
      }
    }
  }

  private mergeChange(change: Change, timestamp: number, memberId: string, changedAt: number): void {
    const { type, id } = change;
    const row = this.rows.get(`${type}/${id}`);
    if (!row && change.fields.deleted) {
      return;
    }
    if (!row && !change.defaults) {
      throw new Rejection("missing_fields");
    }
    const winners = Object.entries(change.fields).filter(
      ([name]) => timestamp >= (row?.timestamps[name] ?? 0),
    );
    if (winners.length === 0) {
      return;
    }
    const written: Fields = Object.fromEntries(winners);
    const isCreating = !row || (row.fields.deleted === true && written.deleted === false);
    const serverFields: Record<string, Fields> = {
      event: { created_by: memberId },
      list_item: { added_by: memberId },
      member: { user_id: null, joined_at: new Date(changedAt).toISOString(), removed_at: null },
    };
    this.rows.set(`${type}/${id}`, {
      type,
      id,
      fields: {
        deleted: false,
        ...(row?.fields ?? serverFields[type]),
        ...(isCreating ? change.defaults : {}),
        ...written,
      },
      timestamps: { ...row?.timestamps, ...Object.fromEntries(winners.map(([name]) => [name, timestamp])) },
      changedAt,
      changedBy: memberId,
    });
  }
}
