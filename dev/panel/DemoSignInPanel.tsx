import { useRuntime } from "@mantel/mobile/src/features/session";
import { Button, FieldError, Section } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { DEMO_LOGINS, type Login } from "../demo/logins";

export function DemoSignInPanel({ onClose }: { onClose: () => void }): ReactElement {
  const { sessions } = useRuntime();
  const [error, setError] = useState<string>();

  async function signIn(login: Login): Promise<void> {
    try {
      await sessions.signIn(
        await sessions.anonymousApi.request("post", "/api/auth/sign-in", { body: login }),
      );
      onClose();
    } catch (cause) {
      setError(`${String(cause)}. Is "npm run dev" running?`);
    }
  }

  return (
    <Section title="Demo household">
      <Button label="Sign in as Ana (owner)" onPress={() => signIn(DEMO_LOGINS.ana)} />
      <Button label="Sign in as Ben" variant="outline" onPress={() => signIn(DEMO_LOGINS.ben)} />
      <FieldError message={error} />
    </Section>
  );
}
