import type { MemberRecord } from "@mantel/sync";
import { Avatar, AvatarGroup, type AvatarProps } from "@mantel/ui";
import type { ReactElement } from "react";

import { getMemberTone } from "./members";

function getAvatarProps(member: MemberRecord): AvatarProps {
  return { name: member.display_name, tone: getMemberTone(member) };
}

export function MemberAvatar({
  member,
  ...props
}: { member: MemberRecord } & Pick<AvatarProps, "size" | "isChecked">): ReactElement {
  return <Avatar {...getAvatarProps(member)} {...props} />;
}

export function MemberAvatars({
  members,
  maxCount,
}: {
  members: readonly MemberRecord[];
  maxCount?: number;
}): ReactElement {
  return <AvatarGroup avatars={members.map(getAvatarProps)} maxCount={maxCount} />;
}
