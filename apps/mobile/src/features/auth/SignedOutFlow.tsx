import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { LinkSentScreen } from "./LinkSentScreen";
import { LinkSignInScreen } from "./LinkSignInScreen";
import type { AuthParams } from "./routes";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

const Stack = createNativeStackNavigator<AuthParams>();

interface SignedOutFlowProps {
  wasRevoked: boolean;
  /** The token of a mailed link that opened the app. */
  linkToken: string | undefined;
  onLinkHandled: () => void;
}

export function SignedOutFlow({ wasRevoked, linkToken, onLinkHandled }: SignedOutFlowProps): ReactElement {
  if (linkToken) {
    return <LinkSignInScreen key={linkToken} token={linkToken} onClose={onLinkHandled} />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn">
        {(props) => <SignInScreen {...props} wasRevoked={wasRevoked} />}
      </Stack.Screen>
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="LinkSent" component={LinkSentScreen} />
    </Stack.Navigator>
  );
}
