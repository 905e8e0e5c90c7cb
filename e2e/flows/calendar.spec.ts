import { colors, getToneColors } from "@mantel/theme";

import { getText, openLink, openTab, pickValue, pressButton, restartApp } from "../support/actions";
import { buildEvent, shareImage } from "../support/events";
import { expect, pushChanges, test } from "../support/fixtures";

test.use({ today: "2027-03-23" });

function getTitle(page) {
  return page.getByRole("button", { name: /Go to a date$/ });
}

/** Drags one finger across the page, as a phone reports it. */
async function swipe(page, fromX, toX) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: fromX, y: 330 });
  for (let step = 1; step <= 8; step++) {
    await touch("touchMove", { x: fromX + ((toX - fromX) * step) / 8, y: 330 });
  }
  await touch("touchEnd");
}

/** Returns the cells of the image's 7 by 5 grid, as "row,column", that hold an area of `color`. */
function findColoredCells(page, bytes, color) {
  return page.evaluate(
    async ({ base64, color }) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
      context.drawImage(bitmap, 0, 0);
      const margin = 24;
      const [cellWidth, cellHeight] = [(bitmap.width - 2 * margin) / 7, 121];
      const gridTop = bitmap.height - margin - 5 * cellHeight;
      const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
      const cells = Array.from({ length: 35 }, (_, index) => [Math.floor(index / 7), index % 7]);
      return cells
        .filter(([row, column]) => {
          const { data } = context.getImageData(
            margin + column * cellWidth,
            gridTop + row * cellHeight,
            cellWidth,
            cellHeight,
          );
          const matches = data.filter(
            (_, index) =>
              index % 4 === 0 && channels.every((value, offset) => data[index + offset] === value),
          );
          return matches.length > 2_000;
        })
        .map(String);
    },
    { base64: bytes.toString("base64"), color },
  );
}

test("acceptance 11: Share as image hands a PNG of the shown month to the share sheet", async ({
  household,
  openDevice,
}) => {
  const participant_ids = [household.memberIds.ben];
  await pushChanges(household.ana, [
    buildEvent("Choir", "2027-03-04T18:00", "2027-03-04T19:00", { participant_ids }),
    buildEvent("Conference", "2027-03-12", "2027-03-13", { participant_ids }),
    buildEvent("In another month", "2027-05-05", "2027-05-05", { participant_ids }),
  ]);
  const page = await openDevice(household.ana);
  await openTab(page, "Calendar");
  await page.getByRole("button", { name: /Patrick/ }).waitFor();

  const { bytes, ...file } = await shareImage(page);

  expect(file).toEqual({ mimeType: "image/png", title: "March 2027" });
  expect(bytes.toString("latin1", 0, 8)).toBe("\x89PNG\r\n\x1a\n");
  // March 2027 starts on a Monday. Ben's events are on the 4th, 12th and 13th, and holidays on the 17th and 29th.
  expect(await findColoredCells(page, bytes, getToneColors("blue", "light").tint)).toEqual([
    "0,3",
    "1,4",
    "1,5",
  ]);
  expect(await findColoredCells(page, bytes, colors.light.surfaceMuted)).toEqual(["2,2", "4,0"]);
});

for (const [view, current, next] of [
  ["Month", "March 2027", "April 2027"],
  ["Week", "22–28 March", "29 Mar – 4 Apr"],
  ["Day", "Tue 23 Mar", "Wed 24 Mar"],
]) {
  test(`the ${view.toLowerCase()} view pages by swipe in both directions`, async ({
    household,
    openDevice,
  }) => {
    const page = await openDevice(household.ana);
    await openTab(page, "Calendar");
    await openTab(page, view);

    await swipe(page, 330, 80);
    await expect(getTitle(page)).toContainText(next);
    await swipe(page, 80, 330);

    await expect(getTitle(page)).toContainText(current);
  });
}

test("Today returns from a picked date", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openTab(page, "Calendar");
  await getTitle(page).click();
  await pickValue(page, "2029-12-25");
  await expect(getText(page, "Christmas Day")).toBeInViewport();

  await pressButton(page, "Go to today");

  await expect(getText(page, "Tuesday 23")).toBeInViewport();
});

test("holidays show after a cold start with no connection", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openTab(page, "Calendar");
  const holiday = page.getByRole("button", { name: /^Wednesday 17 March, Saint Patrick/ });
  await holiday.waitFor();

  await restartApp(page, { isOffline: true, initialUrl: "mantel://calendar" });

  await expect(holiday).toBeVisible();
});

test("a widget's link opens the calendar on today, wherever it was left", async ({
  household,
  openDevice,
}) => {
  const page = await openDevice(household.ana, { initialUrl: "mantel://calendar?date=2027-08-10" });
  await expect(getTitle(page)).toContainText("August 2027");
  await openTab(page, "Home");

  await openLink(page, "mantel://calendar");

  await expect(getText(page, "Tuesday 23")).toBeInViewport();
});
