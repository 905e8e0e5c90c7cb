import { createFakeDisplay } from "../../../../../dev/fakes/display";

import { createBrightnessBoost } from "./brightness";

const HOLDER = {};

function createBoost() {
  const display = createFakeDisplay();
  return { display, boost: createBrightnessBoost(display, () => undefined) };
}

test("restores the original brightness when a card is reopened during a slow restore", async () => {
  const { display, boost } = createBoost();
  await boost.setEnabled(HOLDER, true);
  let reopening;
  jest.spyOn(display, "restoreBrightness").mockImplementationOnce(async (brightness) => {
    reopening = boost.setEnabled(HOLDER, true);
    await new Promise(setImmediate);
    display.brightness = brightness;
  });

  await boost.setEnabled(HOLDER, false);
  await reopening;
  expect(display.brightness).toBe(1);
  await boost.setEnabled(HOLDER, false);

  expect(display.brightness).toBe(0.4);
});

test("keeps the saved brightness when a restore fails", async () => {
  const { display, boost } = createBoost();
  jest.spyOn(display, "restoreBrightness").mockRejectedValueOnce(new Error("refused"));

  for (const isEnabled of [true, false, true, false]) {
    await boost.setEnabled(HOLDER, isEnabled);
  }

  expect(display.brightness).toBe(0.4);
});

test("restores a brightness that the user chose between two boosts", async () => {
  const { display, boost } = createBoost();
  await boost.setEnabled(HOLDER, true);
  await boost.setEnabled(HOLDER, false);

  display.brightness = 0.7;
  await boost.setEnabled(HOLDER, true);
  await boost.setEnabled(HOLDER, false);

  expect(display.brightness).toBe(0.7);
});

test("stays on while another holder remains", async () => {
  const { display, boost } = createBoost();

  await boost.setEnabled(HOLDER, true);
  await boost.setEnabled({}, true);
  await boost.setEnabled(HOLDER, false);

  expect(display.brightness).toBe(1);
});

test("keeps the display awake when the brightness cannot be read", async () => {
  const { display, boost } = createBoost();
  jest.spyOn(display, "getBrightness").mockRejectedValue(new Error("refused"));

  await boost.setEnabled(HOLDER, true);

  expect(display.isKeptAwake).toBe(true);
});
