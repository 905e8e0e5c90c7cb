import { ApiError, type ServerConnection } from "@mantel/api";
import type { Files } from "@mantel/mobile/src/platform/files";

export interface FakeFiles extends Files {
  downloads: Map<string, ArrayBuffer>;
}

export function createFakeFiles(
  connection: ServerConnection,
  createUri: (bytes: ArrayBuffer, fileName: string) => string,
): FakeFiles {
  const downloads = new Map<string, ArrayBuffer>();
  return {
    downloads,
    async download(url, token, fileName) {
      const path = url.slice(connection.baseUrl.length);
      const response = await connection.send({
        method: "get",
        url: path,
        token,
        timeoutMs: 60_000,
        responseType: "arraybuffer",
      });
      if (response.status !== 200) {
        throw new ApiError("download_failed", response.status);
      }
      downloads.set(fileName, response.body as ArrayBuffer);
      return createUri(response.body as ArrayBuffer, fileName);
    },
    removeDownload: (fileName) => void downloads.delete(fileName),
  };
}
