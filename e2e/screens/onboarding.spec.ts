import { getField, getText, openLink, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { connection, createUser, expect, test } from "../support/fixtures";

test("sign-in and links", async ({ household, openDevice }) => {
  const page = await openDevice(null);
  await captureScreen(page, "sign-in");
  await getField(page, "E-mail").fill(household.ana.email);
  await getField(page, "Password").fill("not the password");
  await pressButton(page, "Sign in");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-refused");
  await pressButton(page, "Forgot password?");
  await captureScreen(page, "link-sent");
  await openLink(page, "mantel://sign-in?token=used");
  await expect(getText(page, "Link expired")).toBeVisible();
  await captureScreen(page, "link-expired");
});

test("sign-up", async ({ openDevice }) => {
  const page = await openDevice(null);
  await pressButton(page, "Create an account");
  await getField(page, "E-mail").fill("ana@example");
  await pressButton(page, "Create account");
  await expect(page.getByRole("alert")).toHaveCount(2);
  await captureScreen(page, "sign-up-invalid");
});

test("household setup", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(await createUser(connection));
  await getField(page, "Household name").fill("Maple Road");
  await getField(page, "Your name").fill("Ana");
  await captureScreen(page, "setup");
  await pressButton(page, /^Country/);
  await getField(page, "Search countries").fill("ir");
  await captureScreen(page, "setup-country");
  await pressButton(page, /^Ireland/);
  await openTab(page, "Join with a code");
  await getField(page, "Invite code").fill("ZZZZ ZZZZ");
  await pressButton(page, "Continue");
  await captureScreen(page, "setup-join-refused");
  await getField(page, "Invite code").fill(demoHousehold.inviteCode);
  await pressButton(page, "Continue");
  await expect(getText(page, "You’re joining Maple Road")).toBeVisible();
  await captureScreen(page, "setup-join");
});

test("removal and revocation", async ({ household, openDevice }) => {
  const page = await openDevice(household.ben);
  const path = { household_id: household.id, member_id: household.memberIds.ben };
  await household.ana.api.request("delete", "/api/households/{household_id}/members/{member_id}", { path });
  await expect(getText(page, "You’re no longer in that household")).toBeVisible();
  await captureScreen(page, "setup-removed");
  await pressButton(page, "Account");
  await captureScreen(page, "account");
  await household.ben.api.request("post", "/api/auth/sign-out", {});
  await pressButton(page, /Confirm your e-mail/);
  await expect(getText(page, "You’ve been signed out")).toBeVisible();
  await captureScreen(page, "sign-in-revoked");
});
