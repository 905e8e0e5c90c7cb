import { fixedColors, spacing } from "@mantel/theme";
import { Stack, Text } from "@mantel/ui";
import { type ReactElement, useMemo } from "react";
import { PixelRatio, StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, { Path } from "react-native-svg";

import { buildBarPath, type CardCode, encodeModules, type LinearFormat } from "./bars";
import { ON_PANEL } from "./cardColors";
import { formatCodeValue } from "./codes";
import { strings } from "./strings";

/** Four modules of the smallest symbol, which has 21, and therefore more than four of any other. */
const QR_QUIET_ZONE_RATIO = 4 / 21;
/** Leaves room for the store name and the number on a short screen. */
const MAX_QR_HEIGHT_RATIO = 0.42;
const MAX_LARGE_TEXT_LENGTH = 16;
const SIZES = {
  checkout: { barHeight: 170, maxQrSize: 400, barPadding: spacing.xxl },
  preview: { barHeight: 64, maxQrSize: 128, barPadding: spacing.lg },
};

interface CodePanelProps {
  code: CardCode;
  /** In points, quiet zones included. */
  width: number;
  variant: keyof typeof SIZES;
}

/** A code and its number, black on white in both schemes. */
export function CodePanel({ code, width, variant }: CodePanelProps): ReactElement {
  const { barHeight, maxQrSize, barPadding } = SIZES[variant];
  const { value, format } = code;
  const text = formatCodeValue(code);
  const isLarge = variant === "checkout" && text.length <= MAX_LARGE_TEXT_LENGTH;
  const qrSize = Math.floor(Math.min(width, maxQrSize, useWindowDimensions().height * MAX_QR_HEIGHT_RATIO));
  return (
    <View
      style={[
        styles.panel,
        { paddingTop: format === "qr" ? 0 : barPadding, paddingBottom: barPadding * 0.75 },
      ]}
    >
      <View accessible role="img" aria-label={strings.codeLabel(strings.formats[format])}>
        {format === "qr" ? (
          <QRCode
            value={value}
            size={qrSize}
            quietZone={qrSize * QR_QUIET_ZONE_RATIO}
            color={fixedColors.black}
            backgroundColor={fixedColors.white}
          />
        ) : (
          <Bars value={value} format={format} width={width} height={barHeight} />
        )}
      </View>
      <Stack paddingHorizontal="lg">
        <Text
          variant={isLarge ? "title" : variant === "checkout" ? "heading" : "body"}
          weight="bold"
          color={ON_PANEL}
          align="center"
          isTabular
          selectable
          maxFontSizeMultiplier={isLarge ? 1.1 : 1.4}
          numberOfLines={variant === "checkout" ? undefined : 2}
        >
          {text}
        </Text>
      </Stack>
    </View>
  );
}

interface BarsProps {
  value: string;
  format: LinearFormat;
  width: number;
  height: number;
}

function Bars({ value, format, width, height }: BarsProps): ReactElement {
  const modules = useMemo(() => encodeModules(value, format), [value, format]);
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
  if (modules === null) {
    return (
      <Stack padding="lg">
        <Text color={ON_PANEL} align="center">
          {strings.checkout.undrawable}
        </Text>
      </Stack>
    );
  }
  return (
    <View style={styles.bars}>
      <Svg width={width} height={height} viewBox={`0 0 ${pixelWidth} 1`} preserveAspectRatio="none">
        <Path d={buildBarPath(modules, pixelWidth)} fill={fixedColors.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", backgroundColor: fixedColors.white },
  bars: { paddingBottom: spacing.sm },
});
