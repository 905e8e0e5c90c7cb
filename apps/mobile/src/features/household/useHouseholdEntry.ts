import { getErrorCode, type Schemas } from "@mantel/api";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useRuntime } from "../session";

/** Runs a request that creates or joins a household, then opens that household. */
export function useHouseholdEntry(
  sendRequest: () => Promise<Schemas["HouseholdMembership"]>,
): UseMutationResult<void, Error, void> {
  const { sessions } = useRuntime();
  return useMutation({
    async mutationFn() {
      try {
        const { id, member_id } = await sendRequest();
        await sessions.updateAccount({ membership: { household_id: id, member_id } });
      } catch (error) {
        // An earlier response was lost, or the user joined on another device.
        if (getErrorCode(error) !== "already_in_household") {
          throw error;
        }
        await sessions.refreshAccount();
      }
    },
  });
}
