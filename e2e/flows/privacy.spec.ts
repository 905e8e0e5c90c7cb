import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";

import { getField, getText, openSettings, pressButton, setOffline } from "../support/actions";
import { expect, pullRecords, test } from "../support/fixtures";
import { signInByLink } from "../support/mail";

async function openDeletion(page) {
  await openSettings(page);
  await pressButton(page, "Delete account");
}

async function confirmDeletion(page) {
  await getField(page, "Type DELETE to confirm").fill("DELETE");
  await pressButton(page, "Delete my account");
  await getField(page, "E-mail").waitFor();
}

test("acceptance 12: deleting the only account deletes the household, and signing in again leads to setup", async ({
  demoHousehold,
  openDevice,
}) => {
  const { ana, ben, id } = demoHousehold;
  await ben.api.request("post", "/api/households/{household_id}/leave", { path: { household_id: id } });
  const { invite_code } = (await pullRecords(ana)).find((record) => record.type === "household").fields;
  const page = await openDevice(ana);

  await openDeletion(page);
  await confirmDeletion(page);
  await signInByLink(page, ana.email);

  await expect(getText(page, "Set up your home")).toBeVisible();
  await expect(
    ben.api.request("post", "/api/households/join-preview", { body: { invite_code } }),
  ).rejects.toMatchObject({ code: "invite_code_not_found" });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Dentist|Maple Road/);
});

test("an owner who deletes their account hands the household over", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);

  await openDeletion(page);
  await page.getByRole("radio", { name: "Ben" }).click();
  await confirmDeletion(page);

  const records = await pullRecords(household.ben);
  expect(records.find(({ type }) => type === "household").fields.owner_id).toBe(household.memberIds.ben);
});

test("deletion says that it needs a connection when offline", async ({ household, openDevice }) => {
  const page = await openDevice(household.ben);
  await openDeletion(page);

  await setOffline(page, true);

  await expect(getText(page, "This needs a connection.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

test("an export reaches the share sheet as a ZIP file with the records", async ({
  demoHousehold,
  openDevice,
}, testInfo) => {
  const page = await openDevice(demoHousehold.ben);

  await openSettings(page);
  await pressButton(page, "Export data");
  await pressButton(page, "Export");
  await getText(page, "Your export is ready").waitFor({ timeout: 60_000 });

  const bytes = await page.evaluate(async () => [
    ...new Uint8Array(await (await fetch(window.mantel.fakes.sharing.files[0].uri)).arrayBuffer()),
  ]);
  writeFileSync(testInfo.outputPath("export.zip"), Buffer.from(bytes));
  const readJson =
    "import sys, zipfile; sys.stdout.buffer.write(zipfile.ZipFile(sys.argv[1]).read('household.json'))";
  expect(execFileSync("python3", ["-c", readJson, testInfo.outputPath("export.zip")]).toString()).toContain(
    "Dentist",
  );
});
