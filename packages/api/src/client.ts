import type { Channel, HttpRequest, ServerConnection } from "./connection";
import { ApiError } from "./errors";
import type { paths } from "./generated/schema";
import type { JsonContent, Schemas } from "./types";

const DEFAULT_TIMEOUT_MS = 15_000;

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

export interface SessionCredentials {
  tokens: Tokens;
  onRefresh?: (tokens: Tokens) => void;
  /** Called when the server no longer accepts the session. */
  onRevoke?: () => void;
}

type Method = "get" | "post" | "put" | "delete";
type PathOf<M extends Method> = { [P in keyof paths]: paths[P][M] extends object ? P : never }[keyof paths];

type RequestOptions<Operation> = (Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : unknown) &
  (Operation extends { parameters: { query?: infer Query } } ? { query?: Query } : unknown) &
  (Operation extends { requestBody: infer Body } ? { body: JsonContent<Body> } : unknown) & {
    timeoutMs?: number;
  };

type ResponseOf<Operation> = Operation extends { responses: { 200: infer Response } }
  ? JsonContent<Response>
  : void;

/** A client for one session, so that a request can never carry a later user's token. */
export class ApiClient {
  private tokens?: Tokens;
  private pendingRefresh?: Promise<void>;

  constructor(
    private readonly connection: ServerConnection,
    private readonly credentials?: SessionCredentials,
  ) {
    this.tokens = credentials?.tokens;
  }

  /** Calls a JSON route of openapi.json. Throws ApiError on any failure. */
  async request<M extends Method, P extends PathOf<M>>(
    method: M,
    pathTemplate: P,
    options: RequestOptions<paths[P][M]>,
  ): Promise<ResponseOf<paths[P][M]>> {
    const { path, query, body, timeoutMs } = options as Partial<HttpRequest> & {
      path?: Record<string, string>;
    };
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(path?.[name] ?? ""),
    );
    const response = await this.send({
      method,
      url,
      query,
      body,
      timeoutMs: timeoutMs ?? DEFAULT_TIMEOUT_MS,
    });
    return response as ResponseOf<paths[P][M]>;
  }

  /** Sends any request, such as one with a binary body, and refreshes an expired access token. */
  async send(request: Omit<HttpRequest, "token">): Promise<unknown> {
    try {
      return await this.sendWithRefresh(request);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        this.credentials?.onRevoke?.();
      }
      throw error;
    }
  }

  openChannel(householdId: string, onSignal: () => void): Channel {
    return this.connection.openChannel({
      householdId,
      getAccessToken: () => this.getAccessToken(),
      onSignal,
    });
  }

  /** For a transfer outside this client. The token is valid just after a request has succeeded. */
  getAccessToken(): string {
    return this.tokens?.access_token ?? "";
  }

  private async sendWithRefresh(request: Omit<HttpRequest, "token">): Promise<unknown> {
    try {
      return await this.sendOnce(request, this.tokens?.access_token);
    } catch (error) {
      // A binary response hides the error code, so every 401 of a session is worth one refresh.
      if (!(this.tokens && error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = undefined));
      await this.pendingRefresh;
      return this.sendOnce(request, this.tokens.access_token);
    }
  }

  private async refreshTokens(): Promise<void> {
    const request = { method: "post", url: "/api/auth/refresh", timeoutMs: DEFAULT_TIMEOUT_MS };
    this.tokens = (await this.sendOnce(request, this.tokens?.refresh_token)) as Tokens;
    this.credentials?.onRefresh?.(this.tokens);
  }

  private async sendOnce(request: Omit<HttpRequest, "token">, token: string | undefined): Promise<unknown> {
    const { status, body } = await this.connection.send({ ...request, token });
    if (status >= 400) {
      // A proxy's error page has no code.
      const error = body as Partial<Schemas["ErrorResponse"]> | null;
      throw new ApiError(error?.code ?? "server_error", status, error?.details);
    }
    return body;
  }
}
