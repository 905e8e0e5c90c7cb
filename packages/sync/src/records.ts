import type { Change, RecordType } from "@mantel/api";

export type FieldsOf<Type extends RecordType> = Required<Extract<Change, { type: Type }>["fields"]>;

export interface RecordMetadata<Type extends string = string> {
  type: Type;
  id: string;
  /** Milliseconds since the Unix epoch. */
  changed_at: number;
  changed_by: string | null;
  deleted: boolean;
}

export type RecordOf<Type extends RecordType> = Readonly<RecordMetadata<Type> & FieldsOf<Type>>;

/** A record of any type, including one that this version of the app does not know. */
export type StoredRecord = Readonly<RecordMetadata & Record<string, unknown>>;

/** Tables by record type. A table or record keeps its identity until it changes, so both suit memoization. */
export type Records = { readonly [Type in RecordType]: ReadonlyMap<string, RecordOf<Type>> };

/** Deleted records, and those whose parent is missing. An erased record has only its metadata. */
export type HiddenRecords = {
  readonly [Type in RecordType]: ReadonlyMap<string, RecordMetadata<Type> & Partial<FieldsOf<Type>>>;
};

export const EMPTY_RECORDS: Records = {
  household: new Map(),
  member: new Map(),
  event: new Map(),
  event_exclusion: new Map(),
  task: new Map(),
  recipe: new Map(),
  meal_slot: new Map(),
  list: new Map(),
  list_item: new Map(),
  product_code: new Map(),
  inventory_item: new Map(),
  loyalty_card: new Map(),
  sharing_plan: new Map(),
  expense: new Map(),
  settlement: new Map(),
};

/** References without whose target a record is hidden. Parents come before their children. */
export const PARENT_REFERENCES: readonly { childType: RecordType; field: string; parentType: RecordType }[] =
  [
    { childType: "event", field: "series_id", parentType: "event" },
    { childType: "event_exclusion", field: "event_id", parentType: "event" },
    { childType: "list_item", field: "list_id", parentType: "list" },
  ];

export interface RecordReference {
  type: string;
  id: string;
}

export type HouseholdRecord = RecordOf<"household">;
export type MemberRecord = RecordOf<"member">;
export type EventRecord = RecordOf<"event">;
export type TaskRecord = RecordOf<"task">;
export type RecipeRecord = RecordOf<"recipe">;
export type MealSlotRecord = RecordOf<"meal_slot">;
export type ListRecord = RecordOf<"list">;
export type ListItemRecord = RecordOf<"list_item">;
export type InventoryItemRecord = RecordOf<"inventory_item">;
export type LoyaltyCardRecord = RecordOf<"loyalty_card">;
export type SharingPlanRecord = RecordOf<"sharing_plan">;
export type ExpenseRecord = RecordOf<"expense">;
export type SettlementRecord = RecordOf<"settlement">;
