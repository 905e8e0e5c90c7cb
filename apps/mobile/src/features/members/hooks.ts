import type { MemberRecord } from "@mantel/sync";

import { useTable } from "../sync";

import { getCurrentMembers } from "./members";

export function useCurrentMembers(): MemberRecord[] {
  return getCurrentMembers(useTable("member"));
}
