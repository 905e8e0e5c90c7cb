import { ApiError, type HttpRequest, type HttpResponse } from "@mantel/api";

export interface RouteRequest<Body = never> {
  path: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Body;
  token: string | undefined;
}

export type RouteHandler = (request: RouteRequest) => unknown;

/** Dispatches on the path templates of openapi.json. A handler refuses a request by throwing ApiError. */
export class Router {
  private routes: { method: string; pattern: RegExp; handle: RouteHandler }[] = [];

  /** A later route replaces an earlier one with the same method and path. */
  addRoute(method: string, pathTemplate: string, handle: RouteHandler): void {
    const pattern = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
    this.routes.unshift({ method, pattern, handle });
  }

  async dispatch({ method, url, query, body, contentType, token }: HttpRequest): Promise<HttpResponse> {
    const route = this.routes.find((candidate) => candidate.method === method && candidate.pattern.test(url));
    try {
      if (!route) {
        throw new ApiError("not_found", 404);
      }
      const path = route.pattern.exec(url)?.groups ?? {};
      const result = await route.handle({
        path,
        query: { ...query },
        body: (contentType ? body : copyAsJson(body)) as never,
        token,
      });
      return { status: 200, body: result instanceof ArrayBuffer ? result : copyAsJson(result) };
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) {
        throw error;
      }
      return {
        status: error.status,
        body: { code: error.code, message: error.message, details: error.details },
      };
    }
  }
}

/** Keeps client and server from sharing objects, as a network does. */
function copyAsJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}
