import type { PhotoFiles } from "@mantel/mobile/src/platform/captureServices";
import type { KeyValueStorage } from "@mantel/sync";

const KEY_PREFIX = "fake/photos/";
const URI_PREFIX = "data:image/jpeg;base64,";

/** Keeps each file in `storage` as a data URI, so that it survives a reload. */
export function createFakePhotoFiles(storage: KeyValueStorage): PhotoFiles {
  return {
    async listFiles() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      return new Map(
        (await storage.multiGet(keys)).map(([key, uri]) => [key.slice(KEY_PREFIX.length), uri ?? ""]),
      );
    },
    async readFile(fileName) {
      const uri = await storage.getItem(KEY_PREFIX + fileName);
      if (uri === null) {
        throw new Error(`fileName=${fileName} does not exist`);
      }
      return Uint8Array.from(atob(uri.slice(URI_PREFIX.length)), (character) => character.charCodeAt(0))
        .buffer;
    },
    async writeFile(fileName, bytes) {
      const uri =
        URI_PREFIX + btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(""));
      await storage.setItem(KEY_PREFIX + fileName, uri);
      return uri;
    },
    removeFile: (fileName) => storage.multiRemove([KEY_PREFIX + fileName]),
  };
}
