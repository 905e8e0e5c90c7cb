export { checkNewPassword } from "./credentials";
export * from "./PasswordField";
export * from "./SignedOutFlow";
