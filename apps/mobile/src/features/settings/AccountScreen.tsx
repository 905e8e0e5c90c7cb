import type { ReactElement } from "react";

import { StackScreen } from "../../common/StackScreen";
import { useAccount } from "../session";

import { AccountRows } from "./AccountRows";
import { DataRows } from "./DataRows";
import { strings } from "./strings";

/** The settings of a user who has no household. */
export function AccountScreen(): ReactElement {
  return (
    <StackScreen title={strings.accountTitle} subtitle={useAccount().email}>
      <AccountRows />
      <DataRows />
    </StackScreen>
  );
}
