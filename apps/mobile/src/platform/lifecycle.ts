import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

/** Each subscribe function returns its unsubscribe function. */
export interface Lifecycle {
  isActive: () => boolean;
  subscribeToActivity: (listener: (isActive: boolean) => void) => () => void;
  /** Reports that the device gained or lost a network. */
  subscribeToNetworkChange: (listener: () => void) => () => void;
}

// By default NetInfo probes a Google address. The app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const lifecycle: Lifecycle = {
  isActive: () => AppState.currentState === "active",
  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
    return () => subscription.remove();
  },
  subscribeToNetworkChange(listener) {
    let previousNetwork: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const network = `${type} ${isConnected}`;
      if (previousNetwork !== undefined && network !== previousNetwork) {
        listener();
      }
      previousNetwork = network;
    });
  },
};
