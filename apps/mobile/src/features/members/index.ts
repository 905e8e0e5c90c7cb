export * from "./hooks";
export * from "./logic";
export * from "./MemberAvatar";
export * from "./MemberChip";
