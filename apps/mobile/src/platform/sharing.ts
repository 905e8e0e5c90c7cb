import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const UNIFORM_TYPE_IDENTIFIERS = { "image/png": "public.png", "application/zip": "public.zip-archive" };

export interface SharedFile {
  uri: string;
  mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS;
  title: string;
}

export interface Sharing {
  shareText: (message: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export const sharing: Sharing = {
  // expo-sharing takes only files.
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: ({ uri, mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: title }),
};
