import type { ScreenDefinitions } from "../../common/navigation";

import { FamilyScreen } from "./FamilyScreen";
import { HouseholdEditorScreen } from "./HouseholdEditorScreen";
import { MemberEditorScreen } from "./MemberEditorScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    HouseholdSetup: undefined;
    Family: undefined;
    /** Without `memberId`, adds a member who has no account. */
    MemberEditor: { memberId?: string };
    HouseholdEditor: undefined;
  }
}

export const householdScreens: ScreenDefinitions = {
  Family: { component: FamilyScreen },
  MemberEditor: { component: MemberEditorScreen, isModal: true },
  HouseholdEditor: { component: HouseholdEditorScreen, isModal: true },
};
