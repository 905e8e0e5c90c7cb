import type { MemberRecord, Records } from "@mantel/sync";
import { findAccent, type Tone } from "@mantel/theme";

import { memoizeByIdentity } from "../../common/memoize";
import { compareNames } from "../../common/text";

type MemberTable = Records["member"];

/** Returns the members that have not been removed, in the order in which they joined. */
export const getCurrentMembers = memoizeByIdentity((members: MemberTable): MemberRecord[] =>
  [...members.values()]
    .filter((member) => member.removed_at === null)
    .sort(
      (first, second) =>
        Date.parse(first.joined_at) - Date.parse(second.joined_at) ||
        compareNames(first.display_name, second.display_name),
    ),
);

/** Returns the members of `memberIds` in that order, removed ones included. */
export function findMembers(members: MemberTable, memberIds: readonly string[]): MemberRecord[] {
  return memberIds.flatMap((id) => members.get(id) ?? []);
}

export function findCurrentMember(members: MemberTable, memberId: string | null): MemberRecord | undefined {
  const member = memberId === null ? undefined : members.get(memberId);
  return member?.removed_at === null ? member : undefined;
}

/** Without a member, which means the whole household, the tone is the primary one. */
export function getMemberTone(member: MemberRecord | undefined): Tone {
  return member ? findAccent(member.color) : "primary";
}
