import { limits } from "@mantel/api";
import { createRecord, restoreRecord, type SyncEngine, updateRecord } from "@mantel/sync";
import { createStore } from "zustand/vanilla";

import { cleanLine, cleanText } from "../../common/text";
import { checkLength } from "../../common/validation";

import { strings } from "./strings";

export type NoteField = "name" | "body";
export type NoteTexts = Partial<Record<NoteField, string>>;

const SAVE_DELAY_MS = 2_000;
const MAX_POSTPONEMENT_COUNT = 7;
const DERIVED_NAME_LENGTH = 40;

export function checkNote({ name = "", body = "" }: NoteTexts): NoteTexts {
  return { name: checkLength(name, limits.ListFields.name), body: checkLength(body, limits.ListFields.body) };
}

function deriveName(body: string): string {
  const firstLine = cleanLine(cleanText(body).split("\n")[0] ?? "");
  return Array.from(firstLine).slice(0, DERIVED_NAME_LENGTH).join("").trim() || strings.note.untitled;
}

/** Saves a note as it is typed. Only edited fields are written, so another member's edit of the other one stands. */
export class NoteDraft {
  /** The typed texts, which the screen shows in place of the record's. */
  readonly store = createStore<NoteTexts>(() => ({}));
  private readonly unsavedFields = new Set<NoteField>();
  private savedValues?: Record<NoteField, string | null>;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly engine: SyncEngine,
    readonly noteId: string,
    isNew: boolean,
  ) {
    this.store.setState(isNew ? { name: "" } : {});
  }

  setText(field: NoteField, text: string): void {
    this.store.setState({ [field]: text });
    this.unsavedFields.add(field);
    this.saveTimer ??= this.scheduleSave(MAX_POSTPONEMENT_COUNT);
  }

  /** Saves, and lets the field follow the record again. A blank name stays blank, and keeps following the body. */
  finishEditing(field: NoteField): void {
    this.save();
    if (!this.unsavedFields.has(field) && this.store.getState()[field]?.trim()) {
      this.store.setState({ [field]: undefined });
    }
  }

  /** Drops a saved text once another member changes that field, or the next keystroke would undo their edit. */
  followRemoteEdits(): () => void {
    return this.engine.store.subscribe(({ records }) => {
      const note = records.list.get(this.noteId);
      for (const field of ["name", "body"] as const) {
        if (
          note &&
          this.savedValues &&
          note[field] !== this.savedValues[field] &&
          !this.unsavedFields.has(field)
        ) {
          this.store.setState({ [field]: undefined });
        }
      }
    });
  }

  save(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const texts = this.store.getState();
    const errors = checkNote(texts);
    const fields = [...this.unsavedFields].filter((field) => !errors[field]);
    if (fields.length === 0) {
      return;
    }
    fields.forEach((field) => this.unsavedFields.delete(field));

    const { records, hiddenRecords } = this.engine.store.getState();
    const note = records.list.get(this.noteId) ?? hiddenRecords.list.get(this.noteId);
    const body = fields.includes("body") ? cleanText(texts.body ?? "") || null : (note?.body ?? null);
    const typedName =
      fields.includes("name") || texts.name?.trim() === "" ? cleanLine(texts.name ?? "") : note?.name;
    const name = typedName || deriveName(body ?? "");
    this.savedValues = { name, body };
    if (note) {
      this.engine.mutate([
        updateRecord(note, { name, body }),
        ...(note.deleted ? [restoreRecord(note)] : []),
      ]);
    } else if (typedName || body) {
      this.engine.mutate([createRecord("list", this.noteId, { kind: "note", name, body, pinned: false })]);
    }
  }

  /** While the last save is unsent, another would only lengthen the outbox, so it is postponed for a while. */
  private scheduleSave(postponementCount: number): ReturnType<typeof setTimeout> {
    return setTimeout(() => {
      const { pendingEntries } = this.engine.store.getState();
      const isQueued = pendingEntries.some(({ mutation }) =>
        mutation.changes.some(({ id }) => id === this.noteId),
      );
      if (isQueued && postponementCount > 0) {
        this.saveTimer = this.scheduleSave(postponementCount - 1);
      } else {
        this.save();
      }
    }, SAVE_DELAY_MS);
  }
}
