import type { Change, Mutation } from "@mantel/api";
import type { SyncState } from "@mantel/sync";

import { strings } from "./strings";

const NAME_FIELDS = ["title", "name", "display_name", "store_name", "free_text", "note"];

function getAction(change: Change): string {
  if (change.fields.deleted) {
    return strings.actions.deleted;
  }
  return change.defaults ? strings.actions.created : strings.actions.changed;
}

/** Names a mutation after its first change: `{title: "Dentist", subtitle: "Event · Changed"}`. */
export function describeMutation(
  { changes }: Mutation,
  { records, hiddenRecords }: Pick<SyncState, "records" | "hiddenRecords">,
): { title: string; subtitle: string } {
  const change = changes[0] as Change;
  const record = records[change.type].get(change.id) ?? hiddenRecords[change.type].get(change.id);
  const values: Record<string, unknown> = { ...record, ...change.defaults, ...change.fields };
  const candidates: Record<string, unknown> = { ...values, ...(values.content as object | undefined) };
  const name = NAME_FIELDS.map((field) => candidates[field]).find(
    (value) => typeof value === "string" && value !== "",
  );
  const typeName = strings.recordTypes[change.type];
  const title = [name ?? typeName, changes.length > 1 && strings.andMore(changes.length - 1)]
    .filter(Boolean)
    .join(" ");
  return { title, subtitle: `${typeName} · ${getAction(change)}` };
}
