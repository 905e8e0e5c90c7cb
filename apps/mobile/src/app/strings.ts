export const strings = {
  tabs: { Home: "Home", Calendar: "Calendar", Meals: "Meals", Lists: "Lists", More: "More" },
  crash: { title: "Something went wrong", hint: "Your household’s data is safe. Try again to carry on." },
  unavailable: {
    title: "Can’t open your data",
    hint: "This phone’s storage didn’t answer. Nothing has been deleted.",
  },
  alreadySignedIn: "You’re already signed in. Sign out first to use that link.",
};
