import { formatCount } from "../../common/text";

export const strings = {
  title: "Settings",
  accountTitle: "Account",
  sections: { household: "Household", phone: "This phone", account: "Account", data: "Your data" },
  members: "Members and invite code",
  householdDetails: "Name and country",
  appearance: "Appearance",
  appearances: { system: "Same as phone", light: "Light", dark: "Dark" },
  widgets: "Widgets",
  unsentChanges: "Unsent changes",
  unsentCount: (count: number) => (count > 0 ? String(count) : "None"),
  crashReports: "Send crash reports",
  crashReportsHint: "They go to Google and hold nothing from your household.",
  privacy: "Privacy",
  version: (version: string) => `Mantel ${version}`,
  confirmEmail: {
    title: "Confirm your e-mail",
    hint: "Tap to get the link again.",
    sent: (email: string) => `We sent a link to ${email}.`,
  },
  password: {
    change: "Change password",
    set: "Set a password",
    current: "Current password",
    currentRequired: "Enter your current password.",
    currentHint: "Forgot it? Sign out and choose “Forgot password?”.",
    new: "New password",
    notice: "Your other phones will be signed out.",
    saved: "Password saved",
    wrong: "That isn’t your current password.",
  },
  signOutOthers: {
    label: "Sign out other phones",
    hint: "For a lost or replaced phone",
    dialog: {
      title: "Sign out other phones?",
      message: "They lose access at once, and erase the household’s data the next time they’re online.",
      confirmLabel: "Sign them out",
    },
    done: "Your other phones are signed out.",
  },
  signOut: {
    label: "Sign out",
    dialog: (count: number) => ({
      title: "Sign out and lose unsent changes?",
      message: `${formatCount(count, "change")} on this phone ${count === 1 ? "hasn’t" : "haven’t"} reached your household yet.`,
      confirmLabel: "Sign out anyway",
      cancelLabel: "Stay signed in",
    }),
  },
};
