// Android can end the app's process, or destroy its activity, while the camera or the gallery is open.
import { showToast } from "@mantel/ui";
import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { openRoute, useAppNavigation } from "../../common/navigation";
import { useActiveHousehold, useServices } from "../session";

import { strings } from "./strings";

function useBackupKey(): string {
  return `${useActiveHousehold().storagePrefix}editorBackup`;
}

/** Stores the current route while `isPhotoBusy`, with the editor's `changes` as its `unsavedChanges` param. */
export function useEditorBackup(changes: { photo_id?: string | null }, isPhotoBusy: boolean): void {
  const { storage } = useServices();
  const key = useBackupKey();
  const navigation = useAppNavigation();
  const { name, params } = useRoute();
  // A photo that no record refers to does not outlive the process.
  const unsavedChanges = { ...changes, photo_id: undefined };
  const backup = isPhotoBusy ? JSON.stringify({ name, params: { ...params, unsavedChanges } }) : null;

  useEffect(() => {
    // A storage failure must not stop the user from adding the photo.
    const removeBackup = (): void => void storage.multiRemove([key]).catch(() => undefined);
    if (backup === null) {
      removeBackup();
      return undefined;
    }
    storage.setItem(key, backup).catch(() => undefined);
    // Not on unmount, which a destroyed activity also causes.
    return navigation.addListener("beforeRemove", removeBackup);
  }, [backup, key, navigation, storage]);
}

/** Opens the editor that `useEditorBackup` stored, if there is one. */
export function EditorRestorer(): null {
  const { storage } = useServices();
  const key = useBackupKey();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function restoreEditor(): Promise<void> {
      const backup = await storage.getItem(key);
      if (backup !== null) {
        await storage.multiRemove([key]);
        openRoute(navigation, JSON.parse(backup));
        showToast(strings.editorRestored);
      }
    }
    // An unreadable backup leaves the user on Home.
    restoreEditor().catch(() => undefined);
  }, [key, navigation, storage]);
  return null;
}
