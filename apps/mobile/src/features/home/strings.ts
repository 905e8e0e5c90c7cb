import { formatCount } from "../../common/text";

export const strings = {
  today: "Today",
  tomorrow: "Tomorrow",
  remaining: "Still to do",
  remainingCount: (count: number) => formatCount(count, "thing"),
  moreTasks: (count: number) => `${formatCount(count, "more task")}`,
  search: "Search everything",
  cards: "Cards",
  add: {
    label: "Add",
    event: "Event",
    task: "Task",
    listItem: "List item",
    expense: "Expense",
    whichList: "Add to which list?",
  },
  startsIn: (minutes: number) => (minutes <= 90 ? `In ${minutes} min` : `In ${Math.round(minutes / 60)} h`),
  inProgress: "Now",
  showFinished: (count: number) => `Show ${count} finished`,
  finished: "Finished",
  firstEvent: {
    title: "A clear day",
    hint: "What you add here, everyone at home sees.",
    action: "Add your first event",
  },
  noEvents: {
    today: "Nothing planned today",
    restOfToday: "Nothing else today",
    tomorrow: "Nothing planned yet",
    hint: "Add an event",
  },
  nothingRemaining: { title: "All caught up", hint: "Add a task" },
  getStarted: {
    title: "Get started",
    invite: "Invite your family",
    inviteHint: (code: string) => `Code ${code}`,
    child: "Add a child",
    childHint: "No phone or account needed",
    widget: "Add a widget",
    widgetHint: "Today, right on your home screen",
  },
};
