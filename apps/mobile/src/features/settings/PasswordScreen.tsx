import { getErrorCode } from "@mantel/api";
import { Button, FieldError, showToast, StatusLine } from "@mantel/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { commonStrings, describeError } from "../../common/strings";
import { useForm } from "../../common/useEditor";
import { checkNewPassword, PasswordField } from "../auth";
import { useRuntime, useSignedInState } from "../session";

import { strings } from "./strings";

export function PasswordScreen({ navigation }: ScreenProps<"Password">): ReactElement {
  const { sessions } = useRuntime();
  const { account, api } = useSignedInState();
  const labels = strings.password;
  const { draft, update, errors, validate } = useForm(
    () => ({ current: "", password: "" }),
    ({ current, password }) => ({
      current: account.requires_current_password && current === "" ? labels.currentRequired : undefined,
      password: checkNewPassword(password),
    }),
  );
  const request = useMutation({
    mutationFn: () =>
      api.request("put", "/api/account/password", {
        body: { password: draft.password, current_password: draft.current || null },
      }),
    onSuccess() {
      navigation.goBack();
      showToast(labels.saved);
    },
    // Either outcome can change whether the current password is required.
    onSettled: () => void sessions.refreshAccount().catch(() => undefined),
  });
  const isWrongPassword = getErrorCode(request.error) === "wrong_password";

  function savePassword(): void {
    if (validate()) {
      request.mutate();
    }
  }

  return (
    <StackScreen title={account.has_password ? labels.change : labels.set} titleVariant="heading">
      {account.requires_current_password ? (
        <PasswordField
          label={labels.current}
          hint={labels.currentHint}
          returnKeyType="done"
          value={draft.current}
          onChangeText={(current) => update({ current })}
          error={errors.current ?? (isWrongPassword ? labels.wrong : undefined)}
        />
      ) : null}
      <PasswordField
        isNew
        label={labels.new}
        value={draft.password}
        onChangeText={(password) => update({ password })}
        onSubmitEditing={savePassword}
        error={errors.password}
      />
      <StatusLine icon="phone-portrait-outline" text={labels.notice} />
      <FieldError message={request.error && !isWrongPassword ? describeError(request.error) : undefined} />
      <Button label={commonStrings.save} isBusy={request.isPending} onPress={savePassword} />
    </StackScreen>
  );
}
