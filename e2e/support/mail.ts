import { expect, type Page } from "@playwright/test";

import { getField, openLink, pressButton } from "./actions";
import { API_URL } from "./addresses";

async function findSignInUrl(email: string): Promise<string | undefined> {
  const mails = await (await fetch(`${API_URL}/dev/mail?to=${encodeURIComponent(email)}`)).json();
  return mails.flatMap((mail) => mail.links).find((url) => url.includes("sign-in"));
}

/** Asks for a link, opens it from the mailbox, and follows the page's "Open Mantel" button. */
export async function signInByLink(page: Page, email: string): Promise<void> {
  await getField(page, "E-mail").fill(email);
  await pressButton(page, "E-mail me a link");
  await expect.poll(() => findSignInUrl(email), { timeout: 30_000 }).toBeDefined();
  const mailPage = await page.context().browser().newPage();
  await mailPage.goto(await findSignInUrl(email));
  const appUrl = await mailPage.getByRole("link", { name: "Open Mantel" }).getAttribute("href");
  await mailPage.close();
  await openLink(page, appUrl);
}
