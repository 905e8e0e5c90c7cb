import { Row, RowGroup, showToast, useOverlays } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { commonStrings, describeError } from "../../common/strings";
import { useAccountRefresh, useSignedInState } from "../session";

import { strings } from "./strings";
import { useSignOut } from "./useSignOut";

function reportOutcome(request: Promise<unknown>, successMessage: string): void {
  request.then(
    () => showToast(successMessage),
    (error: unknown) => showToast(describeError(error)),
  );
}

export function AccountRows(): ReactElement {
  const navigation = useAppNavigation();
  const { account, api } = useSignedInState();
  const { confirm } = useOverlays();
  const signOut = useSignOut();
  const { confirmEmail, password, signOutOthers } = strings;
  useAccountRefresh();

  async function signOutOtherDevices(): Promise<void> {
    if (await confirm({ ...signOutOthers.dialog, cancelLabel: commonStrings.cancel })) {
      reportOutcome(api.request("post", "/api/auth/sign-out-others", {}), signOutOthers.done);
    }
  }

  return (
    <RowGroup>
      {account.is_email_confirmed ? null : (
        <Row
          icon="mail-unread-outline"
          title={confirmEmail.title}
          subtitle={confirmEmail.hint}
          onPress={() =>
            reportOutcome(
              api.request("post", "/api/account/confirmation", {}),
              confirmEmail.sent(account.email),
            )
          }
        />
      )}
      <Row
        icon="key-outline"
        title={account.has_password ? password.change : password.set}
        hasChevron
        onPress={() => navigation.navigate("Password")}
      />
      <Row
        icon="phone-portrait-outline"
        title={signOutOthers.label}
        subtitle={signOutOthers.hint}
        onPress={signOutOtherDevices}
      />
      <Row icon="log-out-outline" title={strings.signOut.label} onPress={signOut} />
    </RowGroup>
  );
}
