import { ApiError } from "@mantel/api";
import { act, screen } from "@testing-library/react-native";

import { press, renderApp, typeText } from "../../../test/renderApp";

async function signUp(email, password) {
  await press("Create an account");
  typeText("E-mail", email);
  typeText("Password", password);
  await press("Create account");
}

test("leads from sign-up to household setup", async () => {
  await renderApp({ user: null });

  await signUp("cleo@example.com", "correct horse");

  expect(screen.getByText("Set up your home")).toBeOnTheScreen();
});

test.each([
  ["cleo@example", "correct horse", "That doesn’t look like an e-mail address. Check it for typos."],
  ["cleo@example.com", "short", "Use at least 8 characters."],
  [
    "cleo@example.com",
    "é".repeat(40),
    "That’s too long. Use up to 72 characters; accents and emoji count as more.",
  ],
])("explains why it refuses %s with %s", async (email, password, message) => {
  await renderApp({ user: null });

  await signUp(email, password);

  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("shows a taken address under its field and keeps the text", async () => {
  const { household } = await renderApp({ user: null });

  await signUp(household.ana.email, "correct horse");

  expect(await screen.findByText("This address already has an account. Sign in instead.")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(household.ana.email);
});

test("says that the server cannot be reached when offline", async () => {
  await renderApp({ user: null, isOffline: true });

  typeText("E-mail", "ana@example.com");
  typeText("Password", "correct horse");
  await press("Sign in");

  expect(
    await screen.findByText("Can’t reach Mantel. Check your connection and try again."),
  ).toBeOnTheScreen();
});

test("signs in from a link that launches the app", async () => {
  const prepare = ({ server, household }) => server.signInLinks.set("token", household.ana.email);

  await renderApp({ user: null, initialUrl: "mantel://sign-in?token=token", prepare });

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("retries a link whose account request failed, though the link is used", async () => {
  let isAccountReachable = false;
  function prepare({ server, household }) {
    server.signInLinks.set("token", household.ana.email);
    server.addRoute("get", "/api/account", () =>
      isAccountReachable ? household.ana.account : Promise.reject(new ApiError("network_error", null)),
    );
  }
  await renderApp({ user: null, initialUrl: "mantel://sign-in?token=token", prepare });
  await screen.findByText("Couldn’t sign you in");

  isAccountReachable = true;
  await press("Try again");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("says that a used link has expired", async () => {
  await renderApp({ user: null, initialUrl: "mantel://sign-in?token=used" });

  expect(await screen.findByText("Link expired")).toBeOnTheScreen();
});

test("does not switch accounts for a link opened while signed in", async () => {
  const { fakes, server, household } = await renderApp();
  server.signInLinks.set("token", household.ben.email);

  await act(async () => fakes.links.receive("mantel://sign-in?token=token"));

  expect(server.signInLinks.has("token")).toBe(true);
});
