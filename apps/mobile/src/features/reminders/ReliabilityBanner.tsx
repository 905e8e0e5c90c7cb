import { Banner } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";

import { useReminderState } from "./hooks";
import { findWarning } from "./reliability";
import { strings } from "./strings";

/** Home's warning that reminders may not reach the user on this device. */
export function ReliabilityBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const title = useReminderState((state) => {
    if (state.hasFailed) {
      return strings.reliability.schedulingFailed.title;
    }
    const warning = state.status && findWarning(state.status, state);
    return warning && strings.banner[warning];
  });
  if (!title) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={title}
      message={strings.banner.message}
      onPress={() => navigation.navigate("NotificationReliability")}
    />
  );
}
