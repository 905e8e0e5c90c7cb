import { Button, FieldError, Stack, Text } from "@mantel/ui";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { StackScreen } from "../../common/StackScreen";
import { describeError } from "../../common/strings";
import { useForm } from "../../common/useEditor";

import { checkEmail, checkNewPassword, describeEmailError } from "./credentials";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import type { AuthScreenProps } from "./routes";
import { strings } from "./strings";
import { useSignIn } from "./useSignIn";

export function SignUpScreen({ route }: AuthScreenProps<"SignUp">): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const { draft, update, errors, validate } = useForm(
    () => ({ email: route.params.email, password: "" }),
    ({ email, password }) => ({ email: checkEmail(email), password: checkNewPassword(password) }),
  );
  const request = useSignIn(draft, (api, body) => api.request("post", "/api/auth/sign-up", { body }));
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
