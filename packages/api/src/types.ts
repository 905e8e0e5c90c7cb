import type { components } from "./generated/schema";

export type Schemas = components["schemas"];

export type JsonContent<Message> = Message extends { content: { "application/json": infer Body } }
  ? Body
  : never;

export type Mutation = Schemas["Mutation"];
export type Change = Mutation["changes"][number];
export type PullResponse = Schemas["PullResponse"];
export type PulledRecord = PullResponse["records"][number];
export type RecordType = Change["type"];
export type Schedule = Schemas["Schedule"];
export type Reminder = Schemas["Reminder"];
