import fc from "fast-check";

import { buildChange, buildRecord, buildRecords, TODAY } from "../../../test/records";
import { createDevicePair, syncAll } from "../../../test/sync/devices";

import { calculateBalances, calculateShares, proposeTransfers } from "./balances";
import { recordSettlement } from "./settlements";

const MEMBER_IDS = ["a", "b", "c", "d", "e"];
const memberId = fc.constantFrom(...MEMBER_IDS);
const amountCents = fc.integer({ min: 1, max: 100_000_000_000 });
const weights = fc
  .dictionary(memberId, fc.nat(1_000))
  .filter((values) => Object.values(values).some(Boolean));
const payments = fc.array(
  fc.oneof(
    fc
      .record({ amount_cents: amountCents, payer_id: memberId, weights })
      .map((fields) => buildRecord("expense", fields)),
    fc
      .record({ amount_cents: amountCents, payer_id: memberId, recipient_id: memberId })
      .map((fields) => buildRecord("settlement", fields)),
  ),
  { minLength: 1 },
);

const sum = (values) => [...values].reduce((total, value) => total + value, 0);
const getEuroBalances = (records) => calculateBalances(records).get("EUR");

test("assigns the remaining cent to the payer", () => {
  expect(calculateShares({ amountCents: 1000, payerId: "a", weights: { a: 2, b: 1 } })).toEqual({
    a: 667,
    b: 333,
  });
});

test("splits 30.00 among seven", () => {
  const shares = calculateShares({
    amountCents: 3000,
    payerId: "g",
    weights: Object.fromEntries([..."abcdefg"].map((id) => [id, 1])),
  });

  expect(Object.values(shares)).toEqual([428, 428, 428, 428, 428, 428, 432]);
});

test("shares sum to the amount", () => {
  fc.assert(
    fc.property(fc.record({ amountCents, payerId: memberId, weights }), (expense) => {
      expect(sum(Object.values(calculateShares(expense)))).toBe(expense.amountCents);
    }),
    { seed: 7, numRuns: 1_000 },
  );
});

test("balances sum to zero", () => {
  fc.assert(
    fc.property(payments, (records) => {
      expect(sum(getEuroBalances(buildRecords(records)).values())).toBe(0);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("fewer transfers than members clear every balance", () => {
  fc.assert(
    fc.property(payments, (records) => {
      const transfers = proposeTransfers(getEuroBalances(buildRecords(records)), "EUR");
      const settlements = transfers.map((transfer) =>
        buildRecord("settlement", {
          payer_id: transfer.payerId,
          recipient_id: transfer.recipientId,
          amount_cents: transfer.amountCents,
        }),
      );

      expect(transfers.length).toBeLessThan(MEMBER_IDS.length);
      expect(
        [...getEuroBalances(buildRecords([...records, ...settlements])).values()].filter(Boolean),
      ).toEqual([]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("keeps currencies apart", () => {
  const records = buildRecords([
    buildRecord("expense", { payer_id: "a", weights: { b: 1 } }),
    buildRecord("expense", { payer_id: "b", weights: { a: 1 }, currency: "GBP" }),
  ]);

  expect(
    [...calculateBalances(records)].map(([currency, balances]) => [currency, balances.get("a")]),
  ).toEqual([
    ["EUR", 1000],
    ["GBP", -1000],
  ]);
});

describe("when B owes A 42.10", () => {
  const transfer = { payerId: "b", recipientId: "a", amountCents: 4210, currency: "EUR" };
  const recordTransfer = (device) => device.mutate(recordSettlement(transfer, TODAY, device.getState()));

  async function createDebt() {
    const pair = await createDevicePair();
    pair.deviceA.mutate(buildChange("expense", { amount_cents: 4210, payer_id: "a", weights: { b: 1 } }));
    await syncAll(pair.deviceA, pair.deviceB);
    return pair;
  }

  test("a payment that both record, one of them offline, counts once", async () => {
    const { deviceA, deviceB } = await createDebt();

    recordTransfer(deviceA);
    await deviceA.sync();
    recordTransfer(deviceB);
    await syncAll(deviceB, deviceA);

    expect(Object.fromEntries(getEuroBalances(deviceA.getState().records))).toEqual({ a: 0, b: 0 });
  });

  test("a second payment of the same amount counts again", async () => {
    const { deviceA } = await createDebt();

    recordTransfer(deviceA);
    recordTransfer(deviceA);

    expect(deviceA.list("settlement")).toHaveLength(2);
  });
});
