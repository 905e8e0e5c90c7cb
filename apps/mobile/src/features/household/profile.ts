import { limits } from "@mantel/api";
import { type Accent, accents, findAccent } from "@mantel/theme";

import { checkRequiredText } from "../../common/validation";

import { strings } from "./strings";

export const INVITE_CODE_LENGTH = 8;

export function checkDisplayName(name: string): string | undefined {
  return checkRequiredText(name, limits.MemberFields.display_name, strings.nameRequired);
}

export function checkHouseholdName(name: string): string | undefined {
  return checkRequiredText(name, limits.HouseholdFields.name, strings.householdNameRequired);
}

/** Returns the first accent that no member has, and starts over once all are taken. */
export function findUnusedAccent(usedColors: readonly string[]): Accent {
  const usedAccents = usedColors.map(findAccent);
  return (
    accents.find((accent) => !usedAccents.includes(accent)) ??
    (accents[usedColors.length % accents.length] as Accent)
  );
}

/** Accepts any case, spaces and hyphens, and the whole shared invitation, which ends with the code. */
export function normalizeInviteCode(text: string): string {
  const code = text.replace(/[^a-z0-9]/gi, "").toUpperCase();
  return /mantel/i.test(text) ? code.slice(-INVITE_CODE_LENGTH) : code;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
