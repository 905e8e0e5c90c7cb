import { ApiError } from "@mantel/api";
import { act, screen, waitFor } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { press, renderApp } from "../../../test/renderApp";

const INVITES_PATH = "/api/households/{household_id}/events/{event_id}/invites";

/** Opens an event that Ana created, with one link made by the member named `inviteAuthor`. */
function openEvent({ user = "ana", inviteAuthor = "ana", creationError } = {}) {
  return renderApp({
    user,
    changes: () => [buildChange("event", { id: "party", title: "Party", notes: "Gate code 1234" })],
    initialUrl: "mantel://events/party",
    prepare({ server, household }) {
      const invite = {
        id: "invite",
        url: "https://mantel.test/invite?token=abc",
        expires_at: "2027-03-30T13:45:00Z",
        created_by: household.memberIds[inviteAuthor],
      };
      server.addRoute("get", INVITES_PATH, () => ({ invites: [invite] }));
      server.addRoute("post", INVITES_PATH, () => {
        throw creationError;
      });
    },
  });
}

test("shows the notes that a guest will see", async () => {
  await openEvent();

  await press(/^Invite by link/);
  await screen.findByText("Made by Ana");

  expect(screen.getByLabelText("Invite by link")).toHaveTextContent(
    /What your guest will see.*Gate code 1234/,
  );
});

test("shares an existing link again", async () => {
  const { fakes } = await openEvent();
  await press(/^Invite by link/);

  await press("Share link");

  await waitFor(() =>
    expect(fakes.sharing.texts).toEqual(["You’re invited: Party\nhttps://mantel.test/invite?token=abc"]),
  );
});

test.each([
  ["ana", "ben", 1],
  ["ben", "ben", 1],
  ["ben", "ana", 0],
])("shows %s, for a link by %s, %i revoke buttons", async (user, inviteAuthor, expectedCount) => {
  await openEvent({ user, inviteAuthor });

  await press(/^Invite by link/);
  await screen.findByText("Works until 30 Mar 2027");

  expect(screen.queryAllByRole("button", { name: "Revoke link" })).toHaveLength(expectedCount);
});

test("names the cause when the server refuses a link", async () => {
  await openEvent({ creationError: new ApiError("too_many_invites", 409) });
  await press(/^Invite by link/);

  await press("Create another link");

  expect(await screen.findByText("This event has too many links. Revoke one first.")).toBeOnTheScreen();
});

test("is disabled offline, with the reason", async () => {
  const { fakes } = await openEvent();

  await act(async () => fakes.lifecycle.setOffline(true));

  expect(await screen.findByRole("button", { name: "This needs a connection." })).toBeDisabled();
});
