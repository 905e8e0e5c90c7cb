export const strings = {
  errors: {
    missingTitle: "Give the event a title.",
    endBeforeStart: "The end is before the start.",
    yearOutOfRange: "Choose a date between the years 1900 and 2200.",
    tooLongToRepeat: "An event that repeats can last a year at most.",
    tooManyReminders: (maxCount: number) => `An event can have ${maxCount} reminders at most.`,
  },
};
