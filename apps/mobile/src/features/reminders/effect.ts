import { createSerialTask, startHouseholdEffect } from "../background/logic";
import type { ActiveHousehold, Runtime, RuntimeEffect } from "../session/logic";

import { buildReminderPlan, getPlanEnd } from "./plan";
import { ReminderScheduler } from "./ReminderScheduler";
import { buildReport, type Report } from "./reports";
import { getReminderStore } from "./store";

interface Reporter extends RuntimeEffect {
  setReport: (household: ActiveHousehold, report: Report) => void;
  clear: () => void;
}

/** Sends the latest report when it differs from the last one sent, without making the plan wait for the network. */
function createReporter(): Reporter {
  let latest: { household: ActiveHousehold; report: Report } | undefined;
  let sentJson: string | undefined;

  async function sendLatest(): Promise<void> {
    if (!latest) {
      return;
    }
    const { household, report } = latest;
    const json = JSON.stringify([household.memberId, report]);
    if (json === sentJson) {
      return;
    }
    sentJson = undefined;
    await household.api.request("put", "/api/households/{household_id}/reminder-report", {
      path: { household_id: household.householdId },
      body: report,
    });
    sentJson = json;
  }

  // A report that fails is sent again after the next plan, which follows each recovered connection.
  const task = createSerialTask(sendLatest, 0, () => undefined);
  return {
    ...task,
    setReport(household, report) {
      latest = { household, report };
      void task.flush();
    },
    clear() {
      latest = undefined;
      sentJson = undefined;
    },
  };
}

/** Keeps the device's reminders in line with the records and its settings, and reports the outcome. */
export function startReminderEffect(runtime: Runtime): RuntimeEffect {
  const { services } = runtime;
  const store = getReminderStore(services);
  const scheduler = new ReminderScheduler(services);
  const reporter = createReporter();

  async function applyReminders(household: ActiveHousehold): Promise<void> {
    const status = await services.alarms.getReliabilityStatus().catch(() => null);
    const state = household.engine.store.getState();
    const now = services.clock.getTime();
    const { formatter } = runtime.clock.getState();
    const planEnd = getPlanEnd(now, formatter.region.timeZone);
    try {
      store.setState({ status });
      if (!status) {
        throw new Error("getReliabilityStatus failed");
      }
      const plan = buildReminderPlan(state.records, household.memberId, now, formatter);
      const kinds = new Set(plan.filter(({ anchorAt }) => anchorAt > now).map(({ kind }) => kind));
      store.setState({ hasNormalReminders: kinds.has("normal"), hasAlarms: kinds.has("enhanced") });

      const scheduledUntil = Math.min(planEnd, await scheduler.applyPlan({ plan, status, now, formatter }));
      store.setState({ hasFailed: false, applied: { events: state.records.event, scheduledUntil } });
      reporter.setReport(household, buildReport(state, status, scheduledUntil));
    } catch (error) {
      store.setState({ hasFailed: true, applied: null });
      reporter.setReport(household, buildReport(state, null, planEnd));
      throw error;
    }
  }

  const effect = startHouseholdEffect(runtime, {
    selectInputs: ({ records, failureCode }) => [
      records.event,
      records.event_exclusion,
      records.member,
      failureCode,
    ],
    apply: applyReminders,
    clear() {
      reporter.clear();
      store.setState({ hasFailed: false, applied: null, hasNormalReminders: false, hasAlarms: false });
      return scheduler.clear();
    },
  });
  store.setState({ refresh: effect.flush });

  return {
    flush: () => effect.flush().then(reporter.flush),
    stop() {
      effect.stop();
      reporter.stop();
    },
  };
}
