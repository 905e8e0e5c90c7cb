import { File, Paths } from "expo-file-system";

export interface Files {
  /** Downloads `url` straight to a cache file, replacing any of that name, and returns its URI. */
  download: (url: string, accessToken: string, fileName: string) => Promise<string>;
  removeDownload: (fileName: string) => void;
}

export const files: Files = {
  async download(url, accessToken, fileName) {
    const options = { headers: { Authorization: `Bearer ${accessToken}` }, idempotent: true };
    return (await File.downloadFileAsync(url, new File(Paths.cache, fileName), options)).uri;
  },
  removeDownload(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
