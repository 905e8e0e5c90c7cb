import type { ApiClient, Schemas } from "@mantel/api";
import type { SyncEngine } from "@mantel/sync";

export type Account = Schemas["Account"];

/** The signed-in user's household, with its sync engine running. */
export interface ActiveHousehold {
  householdId: string;
  memberId: string;
  api: ApiClient;
  engine: SyncEngine;
  /** Storage keys under this prefix are erased with the replica. */
  storagePrefix: string;
  /** Syncs now, and keeps retrying on failure. */
  requestSync: () => void;
}

export type SessionState =
  | { status: "loading" }
  /** Storage could not be read, which says nothing about being signed in. */
  | { status: "unavailable" }
  | { status: "signedOut"; wasRevoked: boolean }
  | SignedInState;

export interface SignedInState {
  status: "signedIn";
  account: Account;
  api: ApiClient;
  household: ActiveHousehold | null;
  /** The user has no household because the server ended the membership. */
  wasRemoved: boolean;
}
