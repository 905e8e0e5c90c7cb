export const strings = {
  export: {
    title: "Export data",
    heading: "Take everything with you",
    hint: "One ZIP file with all of your household’s records as JSON, and its photos.",
    start: "Export",
    preparing: "Preparing your file",
    downloading: "Downloading",
    ready: "Your export is ready",
    share: "Share the file",
    failed: "The export didn’t finish. Try again.",
    downloadFailed: "The file couldn’t be downloaded. Check your connection and free space, then try again.",
  },
  deletion: {
    title: "Delete account",
    warning: "This can’t be undone",
    consequences: {
      noHousehold: "Your account and e-mail address are deleted.",
      lastAccount: (name: string) =>
        `Your account is deleted, and so is ${name} with all of its plans, lists, cards and photos.`,
      member: (name: string) =>
        `Your account is deleted. What you added stays in ${name}, under “Former member”.`,
    },
    exportFirst: "Export your data first",
    newOwner: "Who takes over as owner?",
    newOwnerRequired: "Choose the new owner.",
    confirmation: "Type DELETE to confirm",
    confirmationWord: "DELETE",
    confirmationMismatch: "Type the word DELETE.",
    submit: "Delete my account",
    errors: { ownership_transfer_required: "Someone has just joined. Choose the new owner first." },
  },
  privacy: {
    title: "Privacy",
    heading: "Your home stays yours",
    hint: "No ads and no trackers. Your data is never sold or rented.",
    topics: [
      {
        icon: "server-outline",
        title: "Where it’s kept",
        text: "On your household’s phones, and on the Mantel server in Europe, which is backed up daily.",
      },
      {
        icon: "people-outline",
        title: "Who sees it",
        text: "Only members of your household. A guest link shows one event’s title, time, place and notes.",
      },
      {
        icon: "sparkles-outline",
        title: "The assistant",
        text: "It’s off until you turn it on, and gets only what the preview shows you.",
      },
      {
        icon: "bug-outline",
        title: "Crash reports",
        text: "They’re off until you turn them on. They go to Google, and say where the app failed and on what kind of phone.",
      },
      {
        icon: "barcode-outline",
        title: "The scanner",
        text: "Codes are read on your phone. On Android the scanner is Google’s, and sends Google usage metrics, but no pictures or codes.",
      },
      {
        icon: "trash-outline",
        title: "Deleting",
        text: "What you delete is erased from the server after 30 days, and a deleted account at once. Backups drop it as they expire.",
      },
    ] as const,
  },
};
