// Creates accounts and a household through the API, for the demo and for tests.
import { randomUUID } from "node:crypto";

import {
  ApiClient,
  type Change,
  type PulledRecord,
  type Schemas,
  type ServerConnection,
  type Tokens,
} from "@mantel/api";
import { createRecord } from "@mantel/sync";
import { getAccentHex } from "@mantel/theme";

import type { Login } from "./logins";

export interface TestUser extends Login {
  tokens: Tokens;
  account: Schemas["Account"];
  api: ApiClient;
}

export interface TestHousehold {
  id: string;
  inviteCode: string;
  groceriesListId: string;
  ana: TestUser;
  ben: TestUser;
  /** Ana and Ben have accounts. Cleo and Dani exist once `addChildren` has run. */
  memberIds: Record<"ana" | "ben" | "cleo" | "dani", string>;
}

export function createRandomLogin(name: string): Login {
  return { email: `${name}.${randomUUID().slice(0, 8)}@example.com`, password: "correct horse" };
}

export async function createUser(
  connection: ServerConnection,
  login: Login = createRandomLogin("user"),
): Promise<TestUser> {
  const tokens = await new ApiClient(connection).request("post", "/api/auth/sign-up", { body: login });
  const api = new ApiClient(connection, { tokens });
  return { ...login, tokens, api, account: await api.request("get", "/api/account", {}) };
}

function getHouseholdPath(user: TestUser): { household_id: string } {
  return { household_id: user.account.membership?.household_id ?? "" };
}

export async function pushChanges(user: TestUser, changes: Change[]): Promise<void> {
  const body = { mutations: [{ id: randomUUID(), updated_at: new Date().toISOString(), changes }] };
  const path = getHouseholdPath(user);
  const { rejections } = await user.api.request("post", "/api/households/{household_id}/mutations", {
    path,
    body,
  });
  if (rejections[0]) {
    throw new Error(`The server rejected the changes with code=${rejections[0].code}`);
  }
}

/** Returns the first page of a full sync. */
export async function pullRecords(user: TestUser): Promise<PulledRecord[]> {
  const path = getHouseholdPath(user);
  return (await user.api.request("get", "/api/households/{household_id}/records", { path })).records;
}

/** Creates "Maple Road", owned by Ana and joined by Ben, with only its Groceries list. */
export async function createHousehold(
  connection: ServerConnection,
  logins: Record<"ana" | "ben", Login> = { ana: createRandomLogin("ana"), ben: createRandomLogin("ben") },
): Promise<TestHousehold> {
  const [ana, ben] = await Promise.all([
    createUser(connection, logins.ana),
    createUser(connection, logins.ben),
  ]);
  const { id, member_id: anaId } = await ana.api.request("post", "/api/households", {
    body: { name: "Maple Road", display_name: "Ana", country: "IRL", color: getAccentHex("teal") },
  });
  ana.account.membership = { household_id: id, member_id: anaId };

  const records = await pullRecords(ana);
  const inviteCode = records.find((record) => record.type === "household")?.fields.invite_code ?? "";
  const { member_id: benId } = await ben.api.request("post", "/api/households/join", {
    body: { invite_code: inviteCode, display_name: "Ben", color: getAccentHex("blue") },
  });
  ben.account.membership = { household_id: id, member_id: benId };

  const groceriesListId = records.find((record) => record.type === "list")?.id ?? "";
  const memberIds = { ana: anaId, ben: benId, cleo: randomUUID(), dani: randomUUID() };
  return { id, inviteCode, groceriesListId, ana, ben, memberIds };
}

export function addChildren({ ana, memberIds }: TestHousehold): Promise<void> {
  const receives_household_reminders = true;
  return pushChanges(ana, [
    createRecord("member", memberIds.cleo, {
      display_name: "Cleo",
      color: getAccentHex("plum"),
      receives_household_reminders,
    }),
    createRecord("member", memberIds.dani, {
      display_name: "Dani",
      color: getAccentHex("rose"),
      receives_household_reminders,
    }),
  ]);
}
