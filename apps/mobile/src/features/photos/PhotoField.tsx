import { radii, spacing } from "@mantel/theme";
import {
  Button,
  createStyles,
  FieldError,
  Icon,
  IconTile,
  type MenuItem,
  Stack,
  Text,
  Touchable,
  useOverlays,
  useTheme,
} from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { commonStrings } from "../../common/strings";
import type { PhotoSource } from "../../platform/captureServices";
import { useActiveHousehold, useServices } from "../session";

import { importPhoto, type PhotoErrorCode } from "./importPhoto";
import { Photo, PhotoRejectionBanner } from "./Photo";
import { strings } from "./strings";

interface PhotoFieldProps {
  /** A photo id. The photo is uploaded once a recipe or card is saved with it. */
  value: string | null;
  onChange: (photoId: string | null) => void;
  /** Reports that a picked photo is being resized. Saving meanwhile would leave it out. */
  onBusyChange: (isBusy: boolean) => void;
  /** The text of the empty field. */
  label?: string;
  fit?: "cover" | "contain";
}

export function PhotoField({
  value,
  onChange,
  onBusyChange,
  label = strings.add,
  fit,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const services = useServices();
  const household = useActiveHousehold();
  const { showMenu } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setIsBusy(true);
    onBusyChange(true);
    const result = await importPhoto(services, household, source);
    setIsBusy(false);
    onBusyChange(false);
    setErrorCode(result && "errorCode" in result ? result.errorCode : undefined);
    if (result && "photoId" in result) {
      onChange(result.photoId);
    }
  }

  function openMenu(): void {
    const items: MenuItem[] = [
      { icon: "camera-outline", label: strings.takePhoto, onPress: () => void pickPhoto("camera") },
      { icon: "images-outline", label: strings.choosePhoto, onPress: () => void pickPhoto("gallery") },
    ];
    if (value) {
      items.push({
        icon: "trash-outline",
        label: strings.remove,
        isDestructive: true,
        onPress: () => onChange(null),
      });
    }
    showMenu({ title: strings.menuTitle, items });
  }

  return (
    <Stack gap="xs">
      <Touchable
        aria-label={value ? strings.change : label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={openMenu}
        style={[styles.frame, value ? styles.filled : styles.empty]}
      >
        {value ? (
          <>
            <Photo photoId={value} fit={fit} fallback={<Icon name="image-outline" size={40} />} />
            <View style={styles.changeBadge}>
              <Icon name="camera-outline" size={18} color="text" />
              <Text variant="bodySmall" weight="bold">
                {strings.change}
              </Text>
            </View>
          </>
        ) : (
          <>
            <IconTile icon="camera" tone="primary" />
            <Text weight="bold" align="center">
              {label}
            </Text>
            <Text variant="bodySmall" color="textMuted" align="center">
              {strings.addHint}
            </Text>
          </>
        )}
        {isBusy ? (
          <ActivityIndicator aria-label={strings.preparing} color={colors.primary} style={styles.indicator} />
        ) : null}
      </Touchable>
      <FieldError message={errorCode && strings.errors[errorCode]} />
      {errorCode === "camera_denied" ? (
        <Button
          variant="outline"
          isCompact
          label={commonStrings.openSettings}
          onPress={() => void services.links.openSettings()}
        />
      ) : null}
      <PhotoRejectionBanner photoId={value} />
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radii.card },
  filled: { aspectRatio: 16 / 9, backgroundColor: colors.surfaceMuted },
  empty: {
    gap: 2,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
  },
  changeBadge: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  indicator: { position: "absolute", inset: 0 },
}));
