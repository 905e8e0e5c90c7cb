import { Banner } from "@mantel/ui";
import type { ReactElement, ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useActiveHousehold, useServices } from "../session";

import type { PhotoErrorCode } from "./importPhoto";
import { getPhotoCache, getPhotoFileName } from "./PhotoCache";
import { strings } from "./strings";

function useCacheEntry(table: "uris" | "rejectionCodes", photoId: string | null): string | undefined {
  const household = useActiveHousehold();
  return useStore(getPhotoCache(useServices()).store, (state) =>
    photoId ? state[table].get(getPhotoFileName(household, photoId)) : undefined,
  );
}

interface PhotoProps {
  photoId: string | null;
  fit?: "cover" | "contain";
  /** Without it, the photo is decorative. */
  label?: string;
  /** Shown without a photo, and until it has reached this device. */
  fallback?: ReactNode;
}

/** Fills its parent, which sets the size and the corners. */
export function Photo({ photoId, fit = "cover", label, fallback }: PhotoProps): ReactNode {
  const uri = useCacheEntry("uris", photoId);
  if (!uri) {
    return fallback;
  }
  return (
    <Image
      testID="photo"
      source={{ uri }}
      resizeMode={fit}
      // Android then decodes a thumbnail at its displayed size.
      resizeMethod="resize"
      fadeDuration={0}
      accessible={label !== undefined}
      aria-label={label}
      style={styles.image}
    />
  );
}

/** Says why the server refused a photo, if it did. */
export function PhotoRejectionBanner({ photoId }: { photoId: string | null }): ReactElement | null {
  const code = useCacheEntry("rejectionCodes", photoId) as PhotoErrorCode | undefined;
  return code ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={strings.uploadFailed}
      message={strings.errors[code]}
    />
  ) : null;
}

const styles = StyleSheet.create({ image: { position: "absolute", width: "100%", height: "100%" } });
