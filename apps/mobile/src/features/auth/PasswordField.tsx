import { IconButton, TextField, type TextFieldProps } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { strings } from "./strings";

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? strings.passwordHint : undefined}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? strings.hidePassword : strings.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
