import type { Accent } from "@mantel/theme";
import { AccentPicker, Field, TextField } from "@mantel/ui";
import type { ReactElement, ReactNode } from "react";

import { strings } from "./strings";

export interface Profile {
  displayName: string;
  accent: Accent;
}

interface ProfileFieldsProps {
  profile: Profile;
  onChange: (values: Partial<Profile>) => void;
  nameError: string | undefined;
  isOwnProfile: boolean;
  /** Fields between the name and the color. */
  children?: ReactNode;
}

export function ProfileFields({
  profile,
  onChange,
  nameError,
  isOwnProfile,
  children,
}: ProfileFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label={isOwnProfile ? strings.yourName : strings.name}
        autoCapitalize="words"
        autoComplete={isOwnProfile ? "given-name" : "off"}
        value={profile.displayName}
        onChangeText={(displayName) => onChange({ displayName })}
        error={nameError}
      />
      {children}
      <Field label={isOwnProfile ? strings.yourColor : strings.color}>
        <AccentPicker value={profile.accent} onChange={(accent) => onChange({ accent })} />
      </Field>
    </>
  );
}
