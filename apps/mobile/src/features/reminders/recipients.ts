import type { EventRecord, MemberRecord, Records } from "@mantel/sync";

import { getCurrentMembers } from "../members/logic";

/** Returns the members on whose devices the reminders of `event` trigger. */
export function listRecipients(
  members: Records["member"],
  event: Pick<EventRecord, "participant_ids">,
): MemberRecord[] {
  const accountHolders = getCurrentMembers(members).filter((member) => member.user_id !== null);
  const participants = accountHolders.filter((member) => event.participant_ids.includes(member.id));
  return participants.length > 0
    ? participants
    : accountHolders.filter((member) => member.receives_household_reminders);
}
