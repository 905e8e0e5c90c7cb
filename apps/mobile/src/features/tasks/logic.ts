export { listOwnTasks, listRemainingTasks } from "./taskLists";
