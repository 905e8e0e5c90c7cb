import type { MemberRecord } from "@mantel/sync";
import { type DialogOptions, showToast, useOverlays } from "@mantel/ui";

import { commonStrings, describeError } from "../../common/strings";
import { useActiveHousehold, useRuntime } from "../session";
import { useHousehold } from "../sync";

import { strings } from "./strings";

interface HouseholdActions {
  replaceInviteCode: () => void;
  transferOwnership: (member: MemberRecord) => void;
  removeMember: (member: MemberRecord) => void;
  leaveHousehold: () => void;
  deleteHousehold: () => void;
}

/** The irreversible actions. Each asks first, needs the server, and shows why if it fails. */
export function useHouseholdActions(): HouseholdActions {
  const { sessions } = useRuntime();
  const { api, engine, householdId } = useActiveHousehold();
  const { name } = useHousehold();
  const { confirm } = useOverlays();
  const path = { household_id: householdId };
  const { family } = strings;

  async function runConfirmed(
    dialog: Omit<DialogOptions, "cancelLabel">,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    if (!(await confirm({ cancelLabel: commonStrings.cancel, isDestructive: true, ...dialog }))) {
      return;
    }
    try {
      // Queued changes go first: they may create the member concerned, or be refused afterwards.
      await engine.sendPending();
      await sendRequest();
      await engine.sync();
    } catch (error) {
      showToast(describeError(error, strings.errors));
    }
  }

  const clearMembership = (): Promise<void> =>
    sessions.updateAccount({ membership: null }, { wasRemoved: false });

  return {
    replaceInviteCode: () =>
      runConfirmed({ ...family.replaceCodeDialog, isDestructive: false }, () =>
        api.request("post", "/api/households/{household_id}/invite-code", { path }),
      ),
    transferOwnership: ({ id, display_name }) =>
      runConfirmed({ ...family.makeOwnerDialog(display_name), isDestructive: false }, () =>
        api.request("put", "/api/households/{household_id}/owner", { path, body: { member_id: id } }),
      ),
    removeMember: ({ id, display_name }) =>
      runConfirmed(family.removeDialog(display_name), () =>
        api.request("delete", "/api/households/{household_id}/members/{member_id}", {
          path: { ...path, member_id: id },
        }),
      ),
    leaveHousehold: () =>
      runConfirmed(family.leaveDialog(name), () =>
        api.request("post", "/api/households/{household_id}/leave", { path }).then(clearMembership),
      ),
    deleteHousehold: () =>
      runConfirmed(family.deleteDialog(name), () =>
        api.request("delete", "/api/households/{household_id}", { path }).then(clearMembership),
      ),
  };
}
