import { getErrorCode } from "@mantel/api";

import { formatCount } from "./text";

export const commonStrings = {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  done: "Done",
  edit: "Edit",
  delete: "Delete",
  undo: "Undo",
  retry: "Try again",
  moreActions: "More actions",
  openSettings: "Open settings",
  needsConnection: "This needs a connection.",
  tooLong: (excessCount: number, maxLength: number) =>
    `That’s ${formatCount(excessCount, "character")} too long. The most is ${maxLength}.`,
  discard: {
    title: "Discard your changes?",
    message: "What you typed here hasn’t been saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  deletedWhileEditing: {
    title: "Someone just deleted this",
    message: "Saving brings it back with your changes.",
  },
  deleted: {
    title: "This is gone",
    hint: "Someone in your household deleted it.",
    action: "Go back",
  },
};

const errorMessages: Record<string, string> = {
  network_error: "Can’t reach Mantel. Check your connection and try again.",
  rate_limited: "Too many tries. Wait a few minutes and try again.",
  owner_only: "Only the household’s owner can do this.",
  household_full: "This household is full. It can hold 30 people.",
  not_a_member: "You’re no longer in this household.",
};

/** Returns the user's wording of `error`. A feature passes the wording of its own error codes in `messages`. */
export function describeError(error: unknown, messages: Record<string, string> = {}): string {
  const code = getErrorCode(error);
  return messages[code] ?? errorMessages[code] ?? "Something went wrong on our side. Try again in a moment.";
}
