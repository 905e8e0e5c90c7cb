import { Chip, ChipGroup, Dot } from "@mantel/ui";
import type { ReactElement } from "react";

import { getMemberTone, useCurrentMembers } from "../members";

import { strings } from "./strings";

interface MemberFilterProps {
  memberId: string | null;
  onChange: (memberId: string | null) => void;
}

export function MemberFilter({ memberId, onChange }: MemberFilterProps): ReactElement | null {
  const members = useCurrentMembers();
  if (members.length < 2) {
    return null;
  }
  return (
    <ChipGroup isScrollable>
      <Chip label={strings.everyone} isSelected={memberId === null} onPress={() => onChange(null)} />
      {members.map((member) => (
        <Chip
          key={member.id}
          label={member.display_name}
          tone={getMemberTone(member)}
          leading={<Dot tone={getMemberTone(member)} />}
          isSelected={member.id === memberId}
          onPress={() => onChange(member.id === memberId ? null : member.id)}
        />
      ))}
    </ChipGroup>
  );
}
