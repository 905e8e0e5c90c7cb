import { ApiError, NETWORK_ERROR_CODE, type ServerConnection } from "@mantel/api";
import type { Region } from "@mantel/mobile/src/common/formatter";
import type { Clock } from "@mantel/mobile/src/platform/clock";
import type { CrashReporter } from "@mantel/mobile/src/platform/crashReporter";
import type { Haptics } from "@mantel/mobile/src/platform/haptics";
import type { Lifecycle } from "@mantel/mobile/src/platform/lifecycle";
import type { Links } from "@mantel/mobile/src/platform/links";
import type { SessionStore } from "@mantel/mobile/src/platform/sessionStore";
import type { SharedFile, Sharing } from "@mantel/mobile/src/platform/sharing";
import type { KeyValueStorage } from "@mantel/sync";

import { createListeners } from "./listeners";

export interface FakeClock extends Clock {
  /** The clock keeps running from `time`. The app notices at the next minute or return to the foreground. */
  setTime: (time: number) => void;
  setRegion: (values: Partial<Region>) => void;
}

export function createFakeClock(initialRegion: Region, initialOffsetMs: number): FakeClock {
  let region = initialRegion;
  let offsetMs = initialOffsetMs;
  return {
    getTime: () => Date.now() + offsetMs,
    getRegion: () => region,
    setTime: (time) => (offsetMs = time - Date.now()),
    setRegion: (values) => (region = { ...region, ...values }),
  };
}

export interface FakeLifecycle extends Lifecycle {
  setActive: (isActive: boolean) => void;
  isOffline: boolean;
  /** Airplane mode: requests fail and sockets stay silent. */
  setOffline: (isOffline: boolean) => void;
}

export function createFakeLifecycle(isInitiallyOffline: boolean): FakeLifecycle {
  const activityListeners = createListeners<boolean>();
  const networkListeners = createListeners();
  let isActive = true;
  const lifecycle: FakeLifecycle = {
    isActive: () => isActive,
    subscribeToActivity: activityListeners.subscribe,
    subscribeToNetworkChange: networkListeners.subscribe,
    setActive: (value) => activityListeners.emit((isActive = value)),
    isOffline: isInitiallyOffline,
    setOffline(isOffline) {
      lifecycle.isOffline = isOffline;
      networkListeners.emit();
    },
  };
  return lifecycle;
}

export function addAirplaneMode(connection: ServerConnection, lifecycle: FakeLifecycle): ServerConnection {
  return {
    baseUrl: connection.baseUrl,
    send: (request) =>
      lifecycle.isOffline ? Promise.reject(new ApiError(NETWORK_ERROR_CODE, null)) : connection.send(request),
    openChannel: (options) =>
      lifecycle.isOffline ? { close: () => undefined } : connection.openChannel(options),
  };
}

export const FAKE_SESSION_KEY = "fake-keychain";

export function createFakeSessionStore(storage: KeyValueStorage): SessionStore {
  return {
    read: () => storage.getItem(FAKE_SESSION_KEY),
    write: (value) =>
      value === null ? storage.multiRemove([FAKE_SESSION_KEY]) : storage.setItem(FAKE_SESSION_KEY, value),
  };
}

export interface FakeLinks extends Links {
  receive: (url: string) => void;
  /** "settings", or "maps:" and a location. */
  opened: string[];
}

export function createFakeLinks(initialUrl: string | null): FakeLinks {
  const listeners = createListeners<string>();
  const opened: string[] = [];
  return {
    opened,
    receive: listeners.emit,
    subscribe: listeners.subscribe,
    getInitialUrl: async () => initialUrl,
    openMaps: async (location) => void opened.push(`maps:${location}`),
    openSettings: async () => void opened.push("settings"),
  };
}

export interface FakeSharing extends Sharing {
  texts: string[];
  files: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    texts: [],
    files: [],
    shareText: async (message) => void sharing.texts.push(message),
    shareFile: async (file) => void sharing.files.push(file),
  };
  return sharing;
}

export interface FakeHaptics extends Haptics {
  impactCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = { impactCount: 0, playLightImpact: () => void haptics.impactCount++ };
  return haptics;
}

export interface FakeCrashReporter extends CrashReporter {
  isEnabled: boolean;
  errors: Error[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    isEnabled: false,
    errors: [],
    setEnabled: async (isEnabled) => void (reporter.isEnabled = isEnabled),
    recordError: (error) => void (reporter.isEnabled && reporter.errors.push(error)),
  };
  return reporter;
}
