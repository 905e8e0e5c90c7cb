import { formatCount, joinNames } from "../../common/text";

const MAX_LISTED_NAME_COUNT = 4;

function listNames(names: string[]): string {
  const listed = names.length > MAX_LISTED_NAME_COUNT ? names.slice(0, MAX_LISTED_NAME_COUNT - 1) : names;
  const omittedCount = names.length - listed.length;
  return joinNames(omittedCount > 0 ? [...listed, `${omittedCount} more`] : listed);
}

export const strings = {
  title: "Inventory",
  locations: { freezer: "Freezer", medicine: "Medicine" },
  fab: { freezer: "Food", medicine: "Medicine" },
  add: { freezer: "Add to the freezer", medicine: "Add a medicine" },
  empty: {
    freezer: { title: "The freezer is empty", hint: "Note what goes in, and see what to eat first." },
    medicine: { title: "No medicines yet", hint: "Add one, and hear 30 days before it expires." },
  },
  noExpiry: "No expiry date",
  expired: "Expired",
  expiredOn: (date: string) => `Expired ${date}`,
  daysLeft: (count: number) => (count === 0 ? "Last day" : `${formatCount(count, "day")} left`),
  decrease: (name: string) => `One less: ${name}`,
  increase: (name: string) => `One more: ${name}`,
  remove: (name: string) => `Remove ${name}`,
  removed: (name: string) => `${name} removed`,
  tile: {
    empty: "Freezer and medicine",
    items: (count: number) => formatCount(count, "item"),
    expiring: (count: number) => `${formatCount(count, "expires", "expire")} soon`,
    expired: (count: number) => `${count} expired`,
  },
  editor: {
    newTitle: "New item",
    editTitle: "Edit item",
    name: "Name",
    namePlaceholder: { freezer: "What’s going in?", medicine: "Which medicine?" },
    nameRequired: "Give the item a name.",
    quantity: "Quantity",
    decrease: "One less",
    increase: "One more",
    invalidQuantity: (maximum: number) => `Type a whole number from 1 to ${maximum}.`,
    expiry: "Expiry date",
    expiryPlaceholder: "03/2027",
    expiryHint: "Type it as on the pack, or pick a day. You can leave it empty.",
    pickDate: "Pick a date",
    monthEnd: (month: string) => `End of ${month}`,
    inMonths: (count: number) => `In ${count} months`,
    delete: "Remove item",
  },
  expiryErrors: {
    unreadable: "That doesn’t read as a date. Try 03/2027 or 14 March 2027.",
    missingMonth: "Add the month too, as in 03/2027.",
    missingYear: "Add the year in full, as in 03/2027 or 14 March 2027.",
    invalidYear: "That year doesn’t look right. Type it in full, as in 2027.",
    invalidMonth: (month: number) => `There is no month ${month}. Try its name, as in 14 March 2027.`,
    invalidDay: (day: number, dayCount: number) => `There is no day ${day}: that month has ${dayCount} days.`,
  },
  permission: {
    dialog: {
      title: "Hear before it expires?",
      message: "Mantel sends one notification 30 days before a medicine expires, if this phone allows it.",
      confirmLabel: "Continue",
      cancelLabel: "Not now",
    },
    bannerTitle: "Expiry warnings are off",
    bannerMessage: "Allow notifications to hear 30 days before a medicine expires.",
    failed: "Couldn’t ask. Allow notifications in your phone’s settings.",
  },
  notification: {
    expiring: (name: string) => `${name} expires soon`,
    expired: (name: string) => `${name} has expired`,
    body: (date: string) => `Expiry date: ${date}`,
    summaryTitle: (count: number) => `Check the dates of ${count} medicines`,
    summaryBody: listNames,
  },
};
