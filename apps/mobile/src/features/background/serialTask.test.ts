import { createSerialTask } from "./serialTask";

beforeEach(() => jest.useFakeTimers());

test("runs once for several requests during the delay", async () => {
  const run = jest.fn(async () => undefined);
  const task = createSerialTask(run, 300, jest.fn());

  task.request();
  task.request();
  await jest.advanceTimersByTimeAsync(1000);

  expect(run).toHaveBeenCalledTimes(1);
});

test("runs once more, afterwards, for the flushes during a run", async () => {
  const steps = [];
  const run = async () => {
    steps.push("start");
    await new Promise((resolve) => setTimeout(resolve, 100));
    steps.push("end");
  };
  const task = createSerialTask(run, 0, jest.fn());
  void task.flush();
  await jest.advanceTimersByTimeAsync(50);

  void task.flush();
  void task.flush();
  await jest.advanceTimersByTimeAsync(1000);

  expect(steps).toEqual(["start", "end", "start", "end"]);
});

test("reports a failure and can run again", async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error("refused")).mockResolvedValue(undefined);
  const onError = jest.fn();
  const task = createSerialTask(run, 0, onError);

  await task.flush();
  await task.flush();

  expect([run.mock.calls.length, onError.mock.calls.length]).toEqual([2, 1]);
});

test("does not run after it is stopped", async () => {
  const run = jest.fn();
  const task = createSerialTask(run, 300, jest.fn());
  task.request();

  task.stop();
  await task.flush();

  expect(run).not.toHaveBeenCalled();
});
