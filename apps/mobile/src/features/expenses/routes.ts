import type { ScreenDefinitions } from "../../common/navigation";

import { ExpenseDetailScreen } from "./ExpenseDetailScreen";
import { ExpenseEditorScreen } from "./ExpenseEditorScreen";
import { ExpensesScreen } from "./ExpensesScreen";
import { SettleUpScreen } from "./SettleUpScreen";
import { SharingPlanEditorScreen } from "./SharingPlanEditorScreen";
import { SharingPlansScreen } from "./SharingPlansScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    Expenses: undefined;
    ExpenseDetail: { expenseId: string };
    ExpenseEditor: { expenseId?: string };
    SettleUp: undefined;
    SharingPlans: undefined;
    SharingPlanEditor: { planId?: string };
  }
}

export const expenseScreens: ScreenDefinitions = {
  Expenses: { component: ExpensesScreen },
  ExpenseDetail: { component: ExpenseDetailScreen },
  ExpenseEditor: { component: ExpenseEditorScreen, isModal: true },
  SettleUp: { component: SettleUpScreen },
  SharingPlans: { component: SharingPlansScreen },
  SharingPlanEditor: { component: SharingPlanEditorScreen, isModal: true },
};
