import {
  ApiError,
  type Channel,
  type ChannelOptions,
  type HttpRequest,
  type HttpResponse,
  type Schemas,
  type ServerConnection,
} from "@mantel/api";

import { addAccountRoutes } from "./accountRoutes";
import { addHouseholdRoutes } from "./householdRoutes";
import type { MemoryHousehold } from "./MemoryHousehold";
import { Router, type RouteRequest } from "./router";

export interface MemoryUser {
  id: string;
  email: string;
  password: string | null;
  assistantConsent: boolean;
  membership: Schemas["Membership"] | null;
}

export interface MemorySession {
  user: MemoryUser;
  /** Null once it has expired. */
  accessToken: string | null;
  refreshToken: string;
}

/** The API's account, household and sync routes, in memory. A test adds any other with `addRoute`. */
export class MemoryServer extends Router implements ServerConnection {
  readonly baseUrl = "https://mantel.test";
  readonly users = new Map<string, MemoryUser>();
  readonly households = new Map<string, MemoryHousehold>();
  /** Mailed sign-in tokens, and their addresses. */
  readonly signInLinks = new Map<string, string>();
  /** Every request received, as "post /api/auth/sign-in". */
  readonly requestLog: string[] = [];
  sessions: MemorySession[] = [];

  private readonly channels = new Set<ChannelOptions>();

  constructor(readonly getTime: () => number = Date.now) {
    super();
    addAccountRoutes(this);
    addHouseholdRoutes(this);
  }

  send = (request: HttpRequest): Promise<HttpResponse> => {
    this.requestLog.push(`${request.method} ${request.url}`);
    return this.dispatch(request);
  };

  openChannel = (options: ChannelOptions): Channel => {
    this.channels.add(options);
    this.signalChannel(options);
    return { close: () => this.channels.delete(options) };
  };

  signalHousehold(householdId: string | undefined): void {
    [...this.channels]
      .filter((channel) => channel.householdId === householdId)
      .forEach((channel) => this.signalChannel(channel));
  }

  authenticate({ token }: RouteRequest<unknown>): MemorySession {
    const session = this.sessions.find(({ accessToken }) => accessToken === token);
    if (!session) {
      throw new ApiError("session_revoked", 401);
    }
    return session;
  }

  authorizeMember(request: RouteRequest<unknown>): {
    user: MemoryUser;
    household: MemoryHousehold;
    memberId: string;
  } {
    const { user } = this.authenticate(request);
    const household = this.households.get(request.path.household_id ?? "");
    if (!household || user.membership?.household_id !== household.id) {
      throw new ApiError("not_a_member", 403);
    }
    return { user, household, memberId: user.membership.member_id };
  }

  revokeSessions(isRevoked: (session: MemorySession) => boolean): void {
    const revokedSessions = this.sessions.filter(isRevoked);
    this.sessions = this.sessions.filter((session) => !revokedSessions.includes(session));
    revokedSessions.forEach(({ user }) => this.signalHousehold(user.membership?.household_id));
  }

  private signalChannel(channel: ChannelOptions): void {
    void Promise.resolve().then(() => this.channels.has(channel) && channel.onSignal());
  }
}
