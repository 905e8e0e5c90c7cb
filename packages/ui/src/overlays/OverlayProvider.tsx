import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode, useContext, useMemo, useState } from "react";

import { Dialog, type DialogOptions } from "./Dialog";
import { Menu, type MenuOptions } from "./Menu";
import { ToastHost } from "./Toast";

interface Overlays {
  showMenu: (options: MenuOptions) => void;
  /** Resolves to whether the user confirmed. */
  confirm: (options: DialogOptions) => Promise<boolean>;
}

const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) {
    throw new Error("useOverlays requires an OverlayProvider");
  }
  return overlays;
}

/** Hosts sheets, menus, dialogs and toasts. A sheet's content sees only the contexts above this provider. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [menu, setMenu] = useState<MenuOptions & { id: number }>();
  const [dialog, setDialog] = useState<DialogOptions & { resolve: (isConfirmed: boolean) => void }>();
  const overlays = useMemo<Overlays>(() => {
    let menuCount = 0;
    return {
      showMenu: (options) => setMenu({ ...options, id: menuCount++ }),
      confirm: (options) => new Promise((resolve) => setDialog({ ...options, resolve })),
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      <BottomSheetModalProvider>
        {children}
        {menu ? <Menu key={menu.id} {...menu} onClose={() => setMenu(undefined)} /> : null}
      </BottomSheetModalProvider>
      {dialog ? (
        <Dialog
          {...dialog}
          onResult={(isConfirmed) => {
            setDialog(undefined);
            dialog.resolve(isConfirmed);
          }}
        />
      ) : null}
      <ToastHost />
    </OverlayContext>
  );
}
