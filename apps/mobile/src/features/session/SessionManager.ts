import { ApiClient, type Tokens } from "@mantel/api";
import { pruneStorage } from "@mantel/sync";
import { createStore } from "zustand/vanilla";

import type { Services } from "../../platform/services";

import { type OpenedHousehold, openHousehold } from "./openHousehold";
import type { Account, SessionState } from "./types";

interface StoredSession {
  tokens: Tokens;
  account: Account;
}

interface Session extends StoredSession {
  api: ApiClient;
}

/** Why a transition happens, for the notice that the next screen shows. */
interface Cause {
  wasRevoked?: boolean;
  wasRemoved?: boolean;
}

/** Owns the signed-in user and their household. Transitions run one at a time. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "loading" }));
  /** For the routes that need no session. */
  readonly anonymousApi: ApiClient;

  private session: Session | null = null;
  private household: OpenedHousehold | null = null;
  private lastTransition: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Services) {
    this.anonymousApi = new ApiClient(services.connection);
  }

  /** Restores the stored session without the network. Does nothing once a session state is known. */
  load(): Promise<void> {
    return this.enqueue(async () => {
      if (["signedIn", "signedOut"].includes(this.store.getState().status)) {
        return;
      }
      try {
        const value = await this.services.sessionStore.read();
        this.session = value === null ? null : this.createSession(JSON.parse(value));
        await this.activate();
      } catch {
        this.store.setState({ status: "unavailable" }, true);
      }
    });
  }

  async signIn(tokens: Tokens): Promise<void> {
    const api = new ApiClient(this.services.connection, { tokens });
    const account = await api.request("get", "/api/account", {});
    await this.enqueue(async () => {
      await this.closeHousehold();
      this.session = this.createSession({ tokens, account });
      await this.saveAndActivate();
    });
  }

  /** Reads the account from the server, and follows a change of household. */
  async refreshAccount(): Promise<void> {
    const { session } = this;
    if (!session) {
      return;
    }
    // A transition that is queued during the request is newer than the response.
    const transitionAtRequest = this.lastTransition;
    const account = await session.api.request("get", "/api/account", {});
    if (this.lastTransition !== transitionAtRequest) {
      await this.lastTransition;
      return this.refreshAccount();
    }
    await this.updateAccount(account, session.account.membership ? { wasRemoved: true } : {});
  }

  /** Applies account values that a request has just set on the server. */
  updateAccount(values: Partial<Account>, cause: Cause = {}): Promise<void> {
    const { session } = this;
    return this.enqueue(async () => {
      if (session && session === this.session) {
        session.account = { ...session.account, ...values };
        await this.saveAndActivate(cause);
      }
    });
  }

  /** Ends the session and erases the user's data on this device, unsent changes included. */
  signOut(): Promise<void> {
    const { session } = this;
    // The device forgets its tokens whether or not the server can be reached.
    session?.api.request("post", "/api/auth/sign-out", {}).catch(() => undefined);
    return this.eraseUser(session?.account.id ?? null);
  }

  /** As signOut, for a user whose session the server has already ended. */
  eraseUser(userId: string | null): Promise<void> {
    return this.enqueue(async () => {
      this.session = null;
      await this.saveAndActivate();
      await pruneStorage(this.services.storage, { userId, householdId: null });
    });
  }

  /** Stops syncing and keeps all stored data, as the end of the process does. */
  stop(): Promise<void> {
    return this.enqueue(() => this.closeHousehold());
  }

  private createSession(stored: StoredSession): Session {
    const runIfCurrent = (transition: () => Promise<void>): void => {
      // A failed write leaves the previous tokens stored, and the server still decides on those.
      this.enqueue(async () => (this.session === session ? transition() : undefined)).catch(() => undefined);
    };
    const api = new ApiClient(this.services.connection, {
      tokens: stored.tokens,
      onRefresh: (tokens) =>
        runIfCurrent(() => {
          session.tokens = tokens;
          return this.saveSession();
        }),
      onRevoke: () =>
        runIfCurrent(() => {
          this.session = null;
          return this.saveAndActivate({ wasRevoked: true });
        }),
    });
    const session: Session = { ...stored, api };
    return session;
  }

  private saveSession(): Promise<void> {
    const { session } = this;
    return this.services.sessionStore.write(
      session && JSON.stringify({ tokens: session.tokens, account: session.account }),
    );
  }

  private async saveAndActivate(cause: Cause = {}): Promise<void> {
    await this.saveSession();
    await this.activate(cause);
  }

  /** Brings the household, storage and published state in line with `this.session`. */
  private async activate({ wasRevoked = false, wasRemoved }: Cause = {}): Promise<void> {
    const { session, services } = this;
    const membership = session?.account.membership ?? null;
    if (this.household?.memberId !== membership?.member_id) {
      await this.closeHousehold();
    }
    if (!this.household) {
      await pruneStorage(services.storage, {
        userId: session?.account.id ?? null,
        householdId: membership?.household_id ?? null,
      });
    }
    if (!session) {
      this.store.setState({ status: "signedOut", wasRevoked }, true);
      return;
    }
    const { account, api } = session;
    if (membership) {
      const onMembershipLost = (): void => this.handleMembershipLoss();
      this.household ??= await openHousehold({
        services,
        api,
        userId: account.id,
        membership,
        onMembershipLost,
      });
    }
    const previous = this.store.getState();
    const isRemovalShown = wasRemoved ?? (previous.status === "signedIn" && previous.wasRemoved);
    const state = { account, api, household: this.household, wasRemoved: isRemovalShown && !membership };
    this.store.setState({ status: "signedIn", ...state }, true);
  }

  private handleMembershipLoss(): void {
    // The user may have joined another household on another device. If this fails, the next launch retries.
    this.updateAccount({ membership: null }, { wasRemoved: true })
      .then(() => this.refreshAccount())
      .catch(() => undefined);
  }

  private async closeHousehold(): Promise<void> {
    await this.household?.close();
    this.household = null;
  }

  private enqueue(transition: () => Promise<void>): Promise<void> {
    const result = this.lastTransition.then(transition);
    this.lastTransition = result.catch(() => undefined);
    return result;
  }
}
