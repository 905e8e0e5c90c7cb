import axios from "axios";
import { io } from "socket.io-client";

import { ApiError, NETWORK_ERROR_CODE } from "./errors";

export interface HttpRequest {
  method: string;
  url: string;
  query?: object;
  body?: unknown;
  contentType?: string;
  token?: string;
  timeoutMs: number;
  responseType?: "json" | "arraybuffer";
}

export interface HttpResponse {
  status: number;
  body: unknown;
}

export interface ChannelOptions {
  householdId: string;
  getAccessToken: () => string;
  /** Called whenever the records may have changed, or the server has closed or refused the channel. */
  onSignal: () => void;
}

export interface Channel {
  close: () => void;
}

/** The network boundary. Tests replace it with the in-memory server. */
export interface ServerConnection {
  baseUrl: string;
  /** Resolves for every status, and throws ApiError when no response arrives. */
  send: (request: HttpRequest) => Promise<HttpResponse>;
  openChannel: (options: ChannelOptions) => Channel;
}

const REFUSED_RECONNECT_DELAY_MS = 5_000;

export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    send: (request) => sendRequest(baseUrl, request),
    openChannel: (options) => openSocketChannel(baseUrl, options),
  };
}

async function sendRequest(baseUrl: string, request: HttpRequest): Promise<HttpResponse> {
  try {
    const response = await axios.request({
      baseURL: baseUrl,
      method: request.method,
      url: request.url,
      params: request.query,
      data: request.body,
      headers: {
        Authorization: request.token && `Bearer ${request.token}`,
        "Content-Type": request.contentType,
      },
      timeout: request.timeoutMs,
      responseType: request.responseType ?? "json",
      validateStatus: null,
    });
    return { status: response.status, body: response.data };
  } catch {
    throw new ApiError(NETWORK_ERROR_CODE, null);
  }
}

function openSocketChannel(
  baseUrl: string,
  { householdId, getAccessToken, onSignal }: ChannelOptions,
): Channel {
  const socket = io(baseUrl, {
    transports: ["websocket"],
    forceNew: true,
    auth: (sendCredentials) => sendCredentials({ token: getAccessToken(), household_id: householdId }),
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server refuses or closes a socket. The request that
  // onSignal causes either refreshes the access token or ends the session, which closes this channel.
  function handleInterruption(): void {
    onSignal();
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
    }
  }

  socket.on("connect", onSignal);
  socket.on("records_changed", onSignal);
  socket.on("disconnect", handleInterruption);
  socket.on("connect_error", () => socket.active || handleInterruption());

  return {
    close() {
      clearTimeout(reconnectTimer);
      socket.off().disconnect();
    },
  };
}
