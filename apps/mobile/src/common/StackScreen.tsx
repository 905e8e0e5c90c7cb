import { Banner, Button, EmptyState, IconButton, Screen, type ScreenProps } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "./navigation";
import { commonStrings } from "./strings";

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon="chevron-back" label={commonStrings.back} onPress={() => navigation.goBack()} />;
}

/** A screen with a Back button. */
export function StackScreen(props: ScreenProps): ReactElement {
  return <Screen leading={<BackButton />} {...props} />;
}

interface EditorScreenProps extends ScreenProps {
  onSave: () => void;
  /** The draft is not ready to be saved yet. */
  isBusy?: boolean;
  /** Another member deleted the record while it was being edited. Saving must restore it. */
  isRecordDeleted?: boolean;
}

/** A screen with Close and Save in its header, where the keyboard cannot cover them. */
export function EditorScreen({
  onSave,
  isBusy,
  isRecordDeleted,
  children,
  ...props
}: EditorScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      titleVariant="heading"
      leading={<IconButton icon="close" label={commonStrings.close} onPress={() => navigation.goBack()} />}
      actions={<Button label={commonStrings.save} isCompact isBusy={isBusy} onPress={onSave} />}
      {...props}
    >
      {isRecordDeleted ? (
        <Banner tone="warning" icon="warning" {...commonStrings.deletedWhileEditing} />
      ) : null}
      {children}
    </Screen>
  );
}

/** Shown in place of a record that no longer exists. */
export function DeletedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { title, hint, action } = commonStrings.deleted;
  return (
    <StackScreen>
      <EmptyState
        motif="magnifier"
        title={title}
        hint={hint}
        action={{ label: action, onPress: () => navigation.goBack() }}
      />
    </StackScreen>
  );
}
