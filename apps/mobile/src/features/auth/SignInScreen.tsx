import { Banner, Button, FieldError, Inline, Screen, ShelfDrawing, Stack, Text } from "@mantel/ui";
import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { describeError } from "../../common/strings";

import { checkEmail, describeEmailError } from "./credentials";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import type { AuthScreenProps } from "./routes";
import { strings } from "./strings";
import { useLinkRequest } from "./useLinkRequest";
import { useSignIn } from "./useSignIn";

export function SignInScreen({
  navigation,
  wasRevoked,
}: AuthScreenProps<"SignIn"> & { wasRevoked: boolean }): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const [attempt, setAttempt] = useState<"password" | "link" | null>(null);
  const linkRequest = useLinkRequest();
  const signInRequest = useSignIn({ email, password }, (api, body) =>
    api.request("post", "/api/auth/sign-in", { body }),
  );

  const serverError = attempt === "link" ? linkRequest.error : signInRequest.error;
  const emailError = attempt ? (checkEmail(email) ?? describeEmailError(serverError)) : undefined;
  const passwordError =
    attempt === "password" && password === "" ? strings.validation.passwordRequired : undefined;

  function signIn(): void {
    setAttempt("password");
    if (!checkEmail(email) && password !== "") {
      signInRequest.mutate();
    }
  }

  function requestLink(isPasswordForgotten: boolean): void {
    setAttempt("link");
    if (!checkEmail(email)) {
      const onSuccess = (): void =>
        navigation.navigate("LinkSent", { email: email.trim(), isPasswordForgotten });
      linkRequest.mutate(email, { onSuccess });
    }
  }

  return (
    <Screen>
      <Stack isFlexible justify="center" gap="xl" padding="sm">
        <Stack align="center">
          <ShelfDrawing motif="clock" />
          <Text variant="display" role="heading">
            {strings.appName}
          </Text>
          <Text color="textMuted" align="center">
            {strings.tagline}
          </Text>
        </Stack>
        {wasRevoked ? <Banner tone="warning" icon="information-circle" {...strings.revoked} /> : null}
        <Stack gap="md">
          <EmailField
            value={email}
            onChangeText={setEmail}
            error={emailError}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <PasswordField
            ref={passwordRef}
            label={strings.password}
            labelAction={
              <Button variant="link" label={strings.forgotPassword} onPress={() => requestLink(true)} />
            }
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={signIn}
            error={passwordError}
          />
          <FieldError
            message={serverError && !emailError ? describeError(serverError, strings.errors) : undefined}
          />
        </Stack>
        <Stack gap="md">
          <Button label={strings.signIn} isBusy={signInRequest.isPending} onPress={signIn} />
          <Button
            variant="outline"
            icon="mail-outline"
            label={strings.sendLink}
            isBusy={linkRequest.isPending}
            onPress={() => requestLink(false)}
          />
          <Inline justify="center" gap="xs" isWrapping>
            <Text variant="bodySmall" color="textMuted">
              {strings.newHere}
            </Text>
            <Button
              variant="link"
              label={strings.createAccount}
              onPress={() => navigation.navigate("SignUp", { email })}
            />
          </Inline>
        </Stack>
      </Stack>
    </Screen>
  );
}
