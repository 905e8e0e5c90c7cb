import { setMeal } from "../../apps/mobile/src/features/meals/logic";
import { openLink } from "../support/actions";
import { pushEvent } from "../support/alerts";
import { expect, pushChanges, test } from "../support/fixtures";

const getSnapshot = (page) => page.evaluate(() => window.mantel.fakes.widgets.snapshot);

test("another member's event and meal reach the widget snapshot", async ({
  household,
  openDevice,
  today,
}) => {
  const page = await openDevice(household.ana);

  await pushEvent(household.ben, {
    title: "Choir",
    start: `${today}T19:00`,
    participantIds: [household.memberIds.ben],
  });
  await pushChanges(household.ben, [setMeal(today, "dinner", { recipe_id: null, free_text: "Fish pie" })]);

  await expect
    .poll(() => getSnapshot(page))
    .toMatchObject({
      days: { [today]: { dinner: "Fish pie" } },
      timedEvents: [{ title: "Choir", participants: "Ben", tone: "blue" }],
    });
});

test("a removed member's widgets are cleared", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ben);
  await expect.poll(() => getSnapshot(page)).not.toBeNull();

  await demoHousehold.ana.api.request("delete", "/api/households/{household_id}/members/{member_id}", {
    path: { household_id: demoHousehold.id, member_id: demoHousehold.memberIds.ben },
  });

  await expect.poll(() => getSnapshot(page)).toBeNull();
});

test("a widget's tap opens the calendar from a cold start, and a stale link opens Home", async ({
  household,
  openDevice,
}) => {
  const page = await openDevice(household.ana, { initialUrl: "mantel://calendar" });
  await expect(page.getByRole("tab", { name: "Calendar" })).toHaveAttribute("aria-selected", "true");

  await openLink(page, "mantel://events/no-such-event");

  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
});
