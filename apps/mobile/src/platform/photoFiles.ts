import { Directory, File, Paths } from "expo-file-system";

import type { PhotoFiles } from "./captureServices";

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true });
  return directory;
}

export const photoFiles: PhotoFiles = {
  listFiles: async () =>
    new Map(
      openDirectory()
        .list()
        .map(({ name, uri }) => [name, uri]),
    ),
  readFile: (fileName) => new File(openDirectory(), fileName).arrayBuffer(),
  async writeFile(fileName, bytes) {
    const temporaryFile = new File(openDirectory(), `${fileName}.partial`);
    const file = new File(openDirectory(), fileName);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(new Uint8Array(bytes));
    temporaryFile.moveSync(file, { overwrite: true });
    return file.uri;
  },
  async removeFile(fileName) {
    const file = new File(openDirectory(), fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
