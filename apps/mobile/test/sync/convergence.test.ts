import fc from "fast-check";

import { MemoryServer } from "../server/MemoryServer";

import { expectConvergence, runScenario, scenario } from "./simulation";

function createTickingClock() {
  let time = Date.now();
  return () => (time += 1_000);
}

test("devices converge and lose no edit through faults, skewed clocks and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async (values) => {
      const getTime = createTickingClock();

      expectConvergence(await runScenario(new MemoryServer(getTime), values, getTime));
    }),
    { seed: 20_270_323, numRuns: 300 },
  );
});

test("with correct clocks, each field ends with its latest edit", async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ steps }) => {
      const getTime = createTickingClock();

      const { eventTables, writes } = await runScenario(
        new MemoryServer(getTime),
        { steps, clockOffsetsMs: [0, 0, 0] },
        getTime,
      );

      const latestWrites = [
        ...new Map(writes.map((write) => [`${write.id} ${write.field}`, write])).values(),
      ];
      expect(latestWrites.map(({ id, field }) => eventTables[0].get(id)[field])).toEqual(
        latestWrites.map(({ value }) => value),
      );
    }),
    { seed: 20_270_324, numRuns: 300 },
  );
});
