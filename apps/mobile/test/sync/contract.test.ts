// One suite for the real and the in-memory server, which keeps the fake honest.
import { randomUUID } from "node:crypto";

import { ApiClient } from "@mantel/api";
import { createOrMergeRecord, createSyncTransport, deleteRecord, updateRecord } from "@mantel/sync";
import fc from "fast-check";

import { createHousehold, createUser, pullRecords, pushChanges } from "../../../../dev/demo/household";
import { COUNTRIES } from "../../src/features/household/countries";
import { buildChange, buildSchedule } from "../records";
import { MemoryServer } from "../server/MemoryServer";

import { startRealServer } from "./realServer";
import { expectConvergence, runScenario, scenario } from "./simulation";

let realServer;

beforeAll(async () => (realServer = await startRealServer()), 120_000);
afterAll(() => realServer.stop());

function buildMutation(changes, offsetMs = 0) {
  return { id: randomUUID(), updated_at: new Date(Date.now() + offsetMs).toISOString(), changes };
}

async function findFields(user, id) {
  return (await pullRecords(user)).find((record) => record.id === id)?.fields;
}

describe.each(["in-memory", "real"])("the %s server", (kind) => {
  let connection, household, transport, task, path;

  beforeEach(async () => {
    connection = kind === "real" ? realServer.connection : new MemoryServer();
    household = await createHousehold(connection);
    transport = createSyncTransport(household.ben.api, household.id);
    path = { household_id: household.id };
    task = buildChange("task", { title: "Bins" });
    await transport.push([buildMutation([task], -60_000)]);
  });

  test("signs in with an address in another case", async () => {
    const body = { email: ` ${household.ana.email.toUpperCase()} `, password: household.ana.password };

    const tokens = await new ApiClient(connection).request("post", "/api/auth/sign-in", { body });

    expect(Object.keys(tokens).sort()).toEqual(["access_token", "refresh_token"]);
  });

  test("refuses a wrong password", async () => {
    const request = new ApiClient(connection).request("post", "/api/auth/sign-in", {
      body: { email: household.ana.email, password: "wrong password" },
    });

    await expect(request).rejects.toMatchObject({ code: "invalid_credentials", status: 401 });
  });

  test("refuses a second account for an address", async () => {
    await expect(createUser(connection, household.ana)).rejects.toMatchObject({ code: "email_taken" });
  });

  test("replaces an unusable access token through the refresh token", async () => {
    const api = new ApiClient(connection, { tokens: { ...household.ana.tokens, access_token: "expired" } });

    expect(await api.request("get", "/api/account", {})).toMatchObject({ email: household.ana.email });
  });

  test("refuses a pull after sign-out", async () => {
    await household.ben.api.request("post", "/api/auth/sign-out", {});

    await expect(transport.pull()).rejects.toMatchObject({ status: 401 });
  });

  test("refuses a pull by a removed member", async () => {
    await household.ana.api.request("delete", "/api/households/{household_id}/members/{member_id}", {
      path: { ...path, member_id: household.memberIds.ben },
    });

    await expect(transport.pull()).rejects.toMatchObject({ code: "not_a_member", status: 403 });
  });

  test("refuses an unknown invite code", async () => {
    const request = (await createUser(connection)).api.request("post", "/api/households/join-preview", {
      body: { invite_code: "ZZZZ ZZZZ" },
    });

    await expect(request).rejects.toMatchObject({ code: "invite_code_not_found" });
  });

  test("returns a pushed record with all of its fields and its author", async () => {
    const record = (await pullRecords(household.ana)).find(({ id }) => id === task.id);

    expect(record).toEqual({
      type: "task",
      id: task.id,
      fields: task.fields,
      changed_by: household.memberIds.ben,
      changed_at: expect.any(String),
    });
  });

  test("returns only later changes for a cursor", async () => {
    const { cursor } = await transport.pull();
    await pushChanges(household.ana, [updateRecord(task, { done: true })]);

    expect(await transport.pull(cursor)).toMatchObject({
      records: [{ id: task.id }],
      has_more: false,
      is_full_sync: false,
    });
  });

  test("answers a cursor of another epoch with a full sync", async () => {
    expect(await transport.pull("other.1")).toMatchObject({ is_full_sync: true });
  });

  test("ignores an edit that is older than the field", async () => {
    await transport.push([buildMutation([updateRecord(task, { title: "Stale" })], -120_000)]);

    expect(await findFields(household.ana, task.id)).toMatchObject({ title: "Bins" });
  });

  test("keeps the content of a deleted record", async () => {
    await transport.push([buildMutation([deleteRecord(task)])]);

    expect(await findFields(household.ana, task.id)).toMatchObject({ title: "Bins", deleted: true });
  });

  test("applies defaults only when it creates the record", async () => {
    const { deleted: _, ...fields } = task.fields;

    await transport.push([
      buildMutation([createOrMergeRecord("task", task.id, { ...fields, title: "Default" }, { done: true })]),
    ]);

    expect(await findFields(household.ana, task.id)).toMatchObject({ title: "Bins", done: true });
  });

  test.each([
    ["string_too_short", () => buildChange("task", { title: " " })],
    ["string_too_long", () => buildChange("task", { title: "x".repeat(121) })],
    ["end_before_start", () => buildChange("event", { schedule: buildSchedule("2027-03-24", "2027-03-23") })],
    ["invalid_reference", () => buildChange("list_item", { list_id: randomUUID() })],
    ["missing_fields", () => updateRecord({ type: "task", id: randomUUID() }, { done: true })],
    ["owner_only", () => buildChange("sharing_plan", { weights: { [household.memberIds.ana]: 1 } })],
  ])("rejects a mutation with %s", async (code, createChange) => {
    const mutation = buildMutation([createChange()]);

    expect(await transport.push([mutation])).toEqual([{ mutation_id: mutation.id, code }]);
  });

  test("applies no change of a rejected mutation", async () => {
    await transport.push([
      buildMutation([deleteRecord(task), buildChange("list_item", { list_id: randomUUID() })]),
    ]);

    expect(await findFields(household.ana, task.id)).toMatchObject({ deleted: false });
  });

  test("signals an open channel after another member's push", async () => {
    let onSignal;
    const waitForSignal = () => new Promise((resolve) => (onSignal = () => resolve("signalled")));
    const connected = waitForSignal();
    const channel = household.ben.api.openChannel(household.id, () => onSignal());
    await connected;
    const signal = waitForSignal();

    await pushChanges(household.ana, [deleteRecord(task)]);

    await expect(signal.finally(channel.close)).resolves.toBe("signalled");
  });
});

test("the real server accepts every country that the app offers", async () => {
  const { ana, id } = await createHousehold(realServer.connection);
  const mutations = COUNTRIES.map(({ code }) =>
    buildMutation([updateRecord({ type: "household", id }, { country: code })]),
  );

  expect(await createSyncTransport(ana.api, id).push(mutations)).toEqual([]);
});

test("devices converge through the real server", async () => {
  const property = fc.asyncProperty(scenario, async (values) =>
    expectConvergence(await runScenario(realServer.connection, values)),
  );

  await fc.assert(property, { seed: 20_270_325, numRuns: 15 });
}, 180_000);
