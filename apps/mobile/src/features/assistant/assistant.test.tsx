import { ApiError } from "@mantel/api";
import { act, screen } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange, TODAY } from "../../../test/records";
import { press, renderApp, typeText } from "../../../test/renderApp";
import { setMeal } from "../meals/logic";

const PROPOSALS = [
  { type: "meal", date: TODAY, slot: "dinner", name: "Tacos" },
  { type: "task", title: "Buy a present", due_date: null },
  { type: "event", title: "Party", date: TODAY, start_time: "22:00", end_time: "01:00", location: null },
];

async function openAssistant({
  status,
  answer = () => ({ message: "Here you go.", proposals: PROPOSALS }),
} = {}) {
  const app = await renderApp({
    changes: () => [setMeal(TODAY, "dinner", { recipe_id: null, free_text: "Soup" })],
    prepare({ server }) {
      server.addRoute("get", "/api/assistant/status", () => ({
        is_available: true,
        remaining_count: 20,
        daily_limit: 20,
        ...status,
      }));
      server.addRoute("post", "/api/assistant/requests", answer);
    },
  });
  await press("More", "tab");
  await press(/^Assistant/);
  await press("Turn on the assistant");
  return app;
}

async function sendRequest() {
  await screen.findByLabelText("Your request");
  typeText("Your request", "Plan my evening");
  await press("Send");
}

test("applies only the picked proposals", async () => {
  const { serverRecords } = await openAssistant();
  await sendRequest();

  await press(/^Buy a present/, "checkbox");
  await press("Add 2 suggestions");

  expect(serverRecords.listRecords("task")).toEqual([]);
  expect(serverRecords.listRecords("event")).toMatchObject([
    { schedule: { start: "2027-03-23T22:00", end: "2027-03-24T01:00" } },
  ]);
});

test("puts back a replaced meal on Undo", async () => {
  const { serverRecords } = await openAssistant();
  await sendRequest();
  await press("Add 3 suggestions");

  await press("Undo");

  expect(serverRecords.listRecords("meal_slot")).toMatchObject([{ content: { free_text: "Soup" } }]);
});

test("leaves an item that is already on the list unticked", async () => {
  const proposals = [{ type: "list_item", name: "milk", quantity: "3 l" }];
  const { household } = await openAssistant({ answer: () => ({ message: "Here you go.", proposals }) });
  await act(() =>
    pushChanges(household.ben, [
      buildChange("list_item", { list_id: household.groceriesListId, name: "Milk" }),
    ]),
  );

  await sendRequest();

  expect(await screen.findByRole("checkbox", { name: /Already on the list/ })).not.toBeChecked();
});

test("keeps the request when the model fails", async () => {
  await openAssistant({ answer: () => Promise.reject(new ApiError("assistant_failed", 502)) });

  await sendRequest();

  expect(await screen.findByText(/didn’t give a usable answer/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your request")).toHaveDisplayValue("Plan my evening");
});

test("blocks requests once the quota is used", async () => {
  await openAssistant({ status: { remaining_count: 0 } });

  expect(await screen.findByText("Daily limit reached")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("says when the server has no model", async () => {
  await openAssistant({ status: { is_available: false } });

  expect(await screen.findByText("The assistant isn’t available")).toBeOnTheScreen();
});
