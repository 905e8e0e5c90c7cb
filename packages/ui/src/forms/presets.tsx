import type { ReactElement } from "react";

import { Icon } from "../base/Icon";

import { TextField, type TextFieldProps } from "./Field";

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      placeholder={props.label}
      isLabelHidden
      isPill
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" size={20} />}
      {...props}
    />
  );
}

/** The large first field of an editor. */
export function TitleField(props: TextFieldProps): ReactElement {
  return (
    <TextField placeholder={props.label} isLabelHidden variant="heading" returnKeyType="done" {...props} />
  );
}
