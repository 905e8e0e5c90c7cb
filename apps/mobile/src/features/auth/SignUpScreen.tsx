import { Button, FieldError, Stack, Text } from "@mantel/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { StackScreen } from "../../common/StackScreen";
import { describeError } from "../../common/strings";
import { useForm } from "../../common/useEditor";
import { useRuntime } from "../session";

import { checkEmail, checkNewPassword, describeEmailError } from "./credentials";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import type { AuthScreenProps } from "./routes";
import { strings } from "./strings";

export function SignUpScreen({ route }: AuthScreenProps<"SignUp">): ReactElement {
  const { sessions } = useRuntime();
  const passwordRef = useRef<TextInput>(null);
  const { draft, update, errors, validate } = useForm(
    () => ({ email: route.params.email, password: "" }),
    ({ email, password }) => ({ email: checkEmail(email), password: checkNewPassword(password) }),
  );
  const request = useMutation({
    mutationFn: async () =>
      sessions.signIn(await sessions.anonymousApi.request("post", "/api/auth/sign-up", { body: draft })),
  });
  const serverEmailError = describeEmailError(request.error);

  function signUp(): void {
    if (validate()) {
      request.mutate();
    }
  }

  return (
    <StackScreen>
      <Stack gap="xl" paddingHorizontal="sm">
        <Stack gap="xs">
          <Text variant="title" role="heading">
            {strings.signUp.title}
          </Text>
          <Text color="textMuted">{strings.signUp.hint}</Text>
        </Stack>
        <Stack gap="md">
          <EmailField
            value={draft.email}
            onChangeText={(email) => update({ email })}
            onSubmitEditing={() => passwordRef.current?.focus()}
            error={errors.email ?? serverEmailError}
          />
          <PasswordField
            ref={passwordRef}
            isNew
            label={strings.password}
            value={draft.password}
            onChangeText={(password) => update({ password })}
            onSubmitEditing={signUp}
            error={errors.password}
          />
          <FieldError
            message={request.error && !serverEmailError ? describeError(request.error) : undefined}
          />
        </Stack>
        <Button label={strings.signUp.submit} isBusy={request.isPending} onPress={signUp} />
      </Stack>
    </StackScreen>
  );
}
