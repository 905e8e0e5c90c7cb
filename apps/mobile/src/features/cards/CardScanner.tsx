import { type ReactElement, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { Scanner } from "../scanner";
import { useServices } from "../session";

import type { CardCode } from "./bars";
import { parseScannedCode } from "./codes";
import { strings } from "./strings";

interface CardScannerProps {
  /** `code` is null for a code that cannot be drawn. */
  onScan: (code: CardCode | null) => void;
  onClose: () => void;
}

/** Takes the editor's place, so Android's Back returns to the editor rather than leaving it. */
export function CardScanner({ onScan, onClose }: CardScannerProps): ReactElement {
  const { haptics } = useServices();
  useEffect(() => {
    if (Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Scanner
      title={strings.editor.scan}
      hint={strings.editor.scanHint}
      formats="cards"
      onScan={(barcode) => {
        haptics.playLightImpact();
        onScan(parseScannedCode(barcode));
      }}
      onClose={onClose}
    />
  );
}
