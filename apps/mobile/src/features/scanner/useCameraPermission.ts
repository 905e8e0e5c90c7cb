import { useEffect, useState } from "react";

import { useServices } from "../session";

/** Asks on mount, and checks again on return from the system's settings. Undefined until the user answers. */
export function useCameraPermission(): boolean | undefined {
  const { camera, lifecycle } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    return lifecycle.subscribeToActivity((isActive) => {
      if (isActive) {
        camera.hasPermission().then(setIsGranted, () => setIsGranted(false));
      }
    });
  }, [camera, lifecycle]);
  return isGranted;
}
