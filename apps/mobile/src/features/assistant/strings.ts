import { formatCount } from "../../common/text";

import type { ContextSection } from "./context";

export const strings = {
  title: "Assistant",
  on: "On",
  off: "Off",
  consentHint: "Gets only what you choose to send",
  consent: {
    heading: "A helping hand, if you want one",
    hint: "It can suggest shopping items, meals, events and tasks.",
    terms: [
      {
        icon: "eye-outline",
        title: "You see what is sent",
        subtitle: "Only your request and the data in its preview go to the language model.",
      },
      {
        icon: "checkmark-circle-outline",
        title: "You decide what changes",
        subtitle: "Nothing is added until you pick it.",
      },
      {
        icon: "power-outline",
        title: "Off whenever you like",
        subtitle: "Turn it off in Settings. Each person chooses for themselves.",
      },
    ] as const,
    accept: "Turn on the assistant",
  },
  quota: (remainingCount: number, dailyLimit: number) =>
    `${remainingCount} of ${dailyLimit} requests left today`,
  limitReached: { title: "Daily limit reached", hint: "You can ask again tomorrow." },
  unavailable: {
    title: "The assistant isn’t available",
    hint: "It hasn’t been set up on this Mantel server.",
  },
  statusFailed: "Can’t reach the assistant",
  prompt: "Your request",
  promptPlaceholder: "What can I help with?",
  promptRequired: "Type a request, or pick an example.",
  examples: [
    {
      label: "Shopping list",
      prompt: "Build a shopping list from this week’s meals",
      sections: ["meals", "shoppingList"],
    },
    { label: "Dinners", prompt: "Plan dinners for the free days this week", sections: ["meals", "recipes"] },
    { label: "An appointment", prompt: "Add a vet appointment on Friday at 16:30", sections: [] },
  ] satisfies { label: string; prompt: string; sections: ContextSection[] }[],
  examplesTitle: "Try",
  include: "Include",
  sections: {
    meals: "Meals",
    recipes: "Recipes",
    shoppingList: "Shopping list",
    events: "Events",
    tasks: "Tasks",
  } satisfies Record<ContextSection, string>,
  contextTooLong: "That’s too much to send at once. Include less.",
  preview: "Exactly what is sent",
  send: "Send",
  review: {
    title: "Suggestions",
    apply: (count: number) => (count > 0 ? `Add ${formatCount(count, "suggestion")}` : "Pick what to add"),
    applied: (count: number) => `${formatCount(count, "suggestion")} added`,
    askAgain: "Ask something else",
    task: "Task",
    allDay: "All day",
    slots: { lunch: "Lunch", dinner: "Dinner" },
    replaces: (name: string) => `replaces ${name}`,
    alreadyListed: "Already on the list",
    newListName: "Groceries",
  },
  errors: {
    daily_limit_reached: "Daily limit reached",
    assistant_failed: "The assistant didn’t give a usable answer. Try again; this one didn’t count.",
    assistant_unavailable: "The assistant isn’t available on this server.",
    consent_required: "The assistant was turned off on another phone.",
  },
};
