import { createRandomLogin } from "../../dev/demo/household";
import {
  getField,
  getText,
  openSettings,
  openTab,
  pressButton,
  restartApp,
  setOffline,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import { signInByLink } from "../support/mail";

async function signUp(page, name) {
  const { email, password } = createRandomLogin(name);
  await pressButton(page, "Create an account");
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await pressButton(page, "Create account");
}

async function addUnassignedTask(page, title) {
  await pressButton(page, "Add");
  await pressButton(page, "Task");
  await getField(page, "Title").fill(title);
  await page.getByRole("radio", { name: "Anyone" }).click();
  await page.getByRole("radio", { name: "Today" }).click();
  await pressButton(page, "Save");
}

test("two people sign up, share a household and see each other's task", async ({ openDevice }) => {
  const [owner, partner] = [await openDevice(null), await openDevice(null)];
  await signUp(owner, "eve");
  await getField(owner, "Household name").fill("Oak Lane");
  await getField(owner, "Your name").fill("Eve");
  await pressButton(owner, "Create household");
  const code = (await getText(owner, /^Code /).textContent()).slice("Code ".length);

  await signUp(partner, "finn");
  await openTab(partner, "Join with a code");
  await getField(partner, "Invite code").fill(code.toLowerCase());
  await pressButton(partner, "Continue");
  await getField(partner, "Your name").fill("Finn");
  await pressButton(partner, "Join household");
  await addUnassignedTask(partner, "Water the plants");

  await expect(getText(owner, "Water the plants")).toBeVisible();
});

test("edits made offline on both devices survive a restart and meet after reconnection", async ({
  household,
  openDevice,
}) => {
  const devices = [await openDevice(household.ana), await openDevice(household.ben)];
  for (const [index, page] of devices.entries()) {
    await getText(page, "A clear day").waitFor();
    await setOffline(page, true);
    await addUnassignedTask(page, `Offline task ${index}`);
    await getText(page, "Offline · 1 change will be sent later").waitFor();
    await restartApp(page, { isOffline: true });
    await getText(page, `Offline task ${index}`).waitFor();
  }

  await Promise.all(devices.map((page) => setOffline(page, false)));

  for (const page of devices) {
    await expect(getText(page, /^Offline task/)).toHaveText(["Offline task 0", "Offline task 1"]);
  }
});

test("a mailed link signs in", async ({ household, openDevice }) => {
  const page = await openDevice(null);

  await signInByLink(page, household.ben.email);

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("signing out other phones ends their session at once", async ({ household, openDevice }) => {
  const lostDevice = await openDevice(household.ana);
  const page = await openDevice(null);
  await getField(page, "E-mail").fill(household.ana.email);
  await getField(page, "Password").fill(household.ana.password);
  await pressButton(page, "Sign in");

  await openSettings(page);
  await pressButton(page, /^Sign out other phones/);
  await pressButton(page, "Sign them out");

  await expect(getText(lostDevice, "You’ve been signed out")).toBeVisible();
});
