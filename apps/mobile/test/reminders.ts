import { act } from "@testing-library/react-native";

import { buildChange } from "./records";
import { renderApp } from "./renderApp";

export const ALARM = { kind: "enhanced", offset_minutes: 30 };
const REPORT_PATH = "/api/households/{household_id}/reminder-report";

/** Opens the app with one event at 15:00. `benReport` is what Ben's device has reported. */
export async function openApp({ reminders = [ALARM], benReport, configure, ...options } = {}) {
  const sentReports = [];
  const app = await renderApp({
    changes: () => [buildChange("event", { id: "dentist", reminders })],
    prepare({ server, household, fakes }) {
      server.addRoute("put", REPORT_PATH, ({ body }) => void sentReports.push(body));
      server.addRoute("get", `${REPORT_PATH}s`, () => ({
        reports: benReport ? [{ member_id: household.memberIds.ben, ...benReport }] : [],
      }));
      configure?.(fakes);
    },
    ...options,
  });
  const flush = () => act(() => app.runtime.flushEffects());
  await flush();
  return { ...app, ...app.fakes, flush, sentReports };
}
