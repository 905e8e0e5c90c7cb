import type { MemberRecord } from "@mantel/sync";
import { Chip } from "@mantel/ui";
import type { ReactElement } from "react";

import { MemberAvatar } from "./MemberAvatar";
import { getMemberTone } from "./members";

interface MemberChipProps {
  member: MemberRecord;
  isSelected: boolean;
  role?: "checkbox" | "radio";
  onPress: () => void;
}

export function MemberChip({ member, ...props }: MemberChipProps): ReactElement {
  const avatar = <MemberAvatar member={member} isChecked={props.isSelected} />;
  return <Chip label={member.display_name} tone={getMemberTone(member)} leading={avatar} {...props} />;
}
