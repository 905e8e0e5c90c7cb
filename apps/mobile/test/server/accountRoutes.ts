import { randomUUID } from "node:crypto";

import { ApiError, type Schemas } from "@mantel/api";

import type { MemoryServer, MemorySession, MemoryUser } from "./MemoryServer";
import type { RouteRequest } from "./router";

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function issueTokens(session: MemorySession): Schemas["TokenPair"] {
  session.accessToken ??= randomUUID();
  return { access_token: session.accessToken, refresh_token: session.refreshToken };
}

export function addAccountRoutes(server: MemoryServer): void {
  function createUser(email: string, password: string | null): MemoryUser {
    const user = { id: randomUUID(), email, password, assistantConsent: false, membership: null };
    server.users.set(email, user);
    return user;
  }

  function startSession(user: MemoryUser): Schemas["TokenPair"] {
    const session = { user, accessToken: null, refreshToken: randomUUID() };
    server.sessions.push(session);
    return issueTokens(session);
  }

  function revokeOtherSessions(current: MemorySession): void {
    server.revokeSessions((session) => session.user === current.user && session !== current);
  }

  server.addRoute("post", "/api/auth/sign-up", ({ body }: RouteRequest<Schemas["SignUpRequest"]>) => {
    if (server.users.has(normalizeEmail(body.email))) {
      throw new ApiError("email_taken", 409);
    }
    return startSession(createUser(normalizeEmail(body.email), body.password));
  });

  server.addRoute("post", "/api/auth/sign-in", ({ body }: RouteRequest<Schemas["SignInRequest"]>) => {
    const user = server.users.get(normalizeEmail(body.email));
    if (user?.password !== body.password) {
      throw new ApiError("invalid_credentials", 401);
    }
    return startSession(user);
  });

  server.addRoute("post", "/api/auth/refresh", ({ token }) => {
    const session = server.sessions.find(({ refreshToken }) => refreshToken === token);
    if (!session) {
      throw new ApiError("session_revoked", 401);
    }
    return issueTokens(session);
  });

  server.addRoute("post", "/api/auth/links", ({ body }: RouteRequest<Schemas["LinkRequest"]>) => {
    server.signInLinks.set(randomUUID(), normalizeEmail(body.email));
  });

  server.addRoute(
    "post",
    "/api/auth/links/consume",
    ({ body }: RouteRequest<Schemas["ConsumeLinkRequest"]>) => {
      const email = server.signInLinks.get(body.token);
      if (!email) {
        throw new ApiError("link_expired", 400);
      }
      server.signInLinks.delete(body.token);
      return startSession(server.users.get(email) ?? createUser(email, null));
    },
  );

  server.addRoute("post", "/api/auth/sign-out", (request) => {
    const current = server.authenticate(request);
    server.revokeSessions((session) => session === current);
  });

  server.addRoute("post", "/api/auth/sign-out-others", (request) =>
    revokeOtherSessions(server.authenticate(request)),
  );

  server.addRoute("get", "/api/account", (request): Schemas["Account"] => {
    const { id, email, password, assistantConsent, membership } = server.authenticate(request).user;
    const has_password = password !== null;
    const flags = {
      has_password,
      requires_current_password: has_password,
      is_email_confirmed: !has_password,
    };
    return { id, email, membership, assistant_consent: assistantConsent, ...flags };
  });

  server.addRoute("put", "/api/account/password", (request: RouteRequest<Schemas["SetPasswordRequest"]>) => {
    const session = server.authenticate(request);
    if (session.user.password !== null && session.user.password !== request.body.current_password) {
      throw new ApiError("wrong_password", 403);
    }
    session.user.password = request.body.password;
    revokeOtherSessions(session);
  });

  server.addRoute(
    "put",
    "/api/account/assistant-consent",
    (request: RouteRequest<Schemas["AssistantConsentRequest"]>) => {
      server.authenticate(request).user.assistantConsent = request.body.assistant_consent;
    },
  );

  server.addRoute("delete", "/api/account", (request) => {
    const { user } = server.authenticate(request);
    server.users.delete(user.email);
    server.revokeSessions((session) => session.user === user);
  });
}
