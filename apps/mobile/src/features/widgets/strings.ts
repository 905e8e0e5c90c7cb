export const strings = {
  title: "Widgets",
  intro: "The date, today’s events and the next meal, right on your home screen.",
  stepsTitle: "Add a widget",
  steps: {
    android: [
      "Touch and hold an empty spot on your home screen.",
      "Tap Widgets, and find Mantel.",
      "Drag Date, Today or Meal to where you want it.",
      "Touch and hold it to resize. A wide Meal shows lunch and dinner.",
    ],
    ios: [
      "Touch and hold your Home Screen until the apps jiggle.",
      "Tap Edit, then Add Widget. On older iPhones, tap +.",
      "Search for Mantel, and swipe to Date, Today or Meal.",
      "Tap Add Widget. The wide Meal shows lunch and dinner.",
    ],
  },
  offline:
    "Widgets turn over at midnight, even offline. Other people’s changes can take a while to show when Mantel is closed.",
};
