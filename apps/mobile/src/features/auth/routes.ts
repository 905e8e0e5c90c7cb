import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type AuthParams = {
  SignIn: undefined;
  SignUp: { email: string };
  LinkSent: { email: string; isPasswordForgotten: boolean };
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<AuthParams, Name>;
