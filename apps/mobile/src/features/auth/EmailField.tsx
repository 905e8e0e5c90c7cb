import { TextField, type TextFieldProps } from "@mantel/ui";
import type { ReactElement } from "react";

import { strings } from "./strings";

export function EmailField(props: Omit<TextFieldProps, "label">): ReactElement {
  return (
    <TextField
      label={strings.email}
      placeholder={strings.emailPlaceholder}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
