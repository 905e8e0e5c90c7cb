import { ApiError, getErrorCode, limits } from "@mantel/api";

import { strings } from "./strings";

const { validation } = strings;

export function checkEmail(email: string): string | undefined {
  if (email.trim() === "") {
    return validation.emailRequired;
  }
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim()) ? undefined : validation.emailInvalid;
}

/** The maximum is in bytes of UTF-8, which is what bcrypt counts. */
export function checkNewPassword(password: string): string | undefined {
  const { minLength, maxLength } = limits.SignUpRequest.password;
  if (Array.from(password).length < minLength) {
    return validation.passwordTooShort(minLength);
  }
  return new TextEncoder().encode(password).length > maxLength
    ? validation.passwordTooLong(maxLength)
    : undefined;
}

/** Returns the wording of a server error that concerns the e-mail field, or undefined for any other. */
export function describeEmailError(error: unknown): string | undefined {
  if (getErrorCode(error) === "email_taken") {
    return strings.errors.email_taken;
  }
  const isInvalid = error instanceof ApiError && error.details.some(({ field }) => field === "email");
  return isInvalid ? validation.emailInvalid : undefined;
}
