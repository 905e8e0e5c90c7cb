import type { ScreenDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    Expenses: undefined;
    ExpenseDetail: { expenseId: string };
    ExpenseEditor: { expenseId?: string };
  }
}

export const expenseScreens: ScreenDefinitions = {};
