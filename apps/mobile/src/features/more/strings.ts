import { formatCount } from "../../common/text";

export const strings = {
  memberCount: (count: number) => formatCount(count, "person", "people"),
  tasks: "Tasks",
  taskSummary: (count: number) => (count > 0 ? `${count} for you` : "Nothing for you"),
  family: "Family",
  settings: "Settings",
};
