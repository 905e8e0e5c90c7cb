import { fixedColors, radii, spacing } from "@mantel/theme";
import { Button, Icon, SelectField, Stack, Text, TextField, useOverlays } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { CardCode, CodeFormat } from "./bars";
import { getCardBackground, ON_CARD, ON_PANEL } from "./cardColors";
import type { CodeInput } from "./codeInput";
import { CodePanel } from "./CodePanel";
import { guessFormat } from "./codes";
import { strings } from "./strings";

const { editor } = strings;
const FORMATS = Object.keys(strings.formats) as CodeFormat[];

interface CardPreviewProps {
  storeName: string;
  color: string;
  code: CardCode | undefined;
}

export function CardPreview({ storeName, color, code }: CardPreviewProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View style={[styles.preview, { backgroundColor: getCardBackground(color) }]}>
      <Stack paddingHorizontal="sm">
        <Text variant="heading" color={ON_CARD} numberOfLines={1}>
          {storeName || editor.newTitle}
        </Text>
      </Stack>
      <View style={styles.panel} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {code && width > 0 ? (
          <CodePanel code={code} width={width} variant="preview" />
        ) : (
          <Stack align="center" padding="lg">
            <Icon name="barcode-outline" size={40} color={ON_PANEL} />
            <Text variant="bodySmall" color={ON_PANEL} align="center">
              {editor.previewHint}
            </Text>
          </Stack>
        )}
      </View>
    </View>
  );
}

interface CodeFieldsProps {
  value: CodeInput;
  error: string | undefined;
  onChange: (value: CodeInput) => void;
  onScan: () => void;
}

export function CodeFields({ value, error, onChange, onScan }: CodeFieldsProps): ReactElement {
  const { showMenu } = useOverlays();

  function describeFormat(): string {
    if (value.format) {
      return strings.formats[value.format];
    }
    return value.text.trim() === ""
      ? editor.automatic
      : editor.automaticWith(strings.formats[guessFormat(value.text)]);
  }

  function openFormatMenu(): void {
    Keyboard.dismiss();
    showMenu({
      title: editor.format,
      items: [null, ...FORMATS].map((format) => ({
        label: format ? strings.formats[format] : editor.automatic,
        isSelected: format === value.format,
        onPress: () => onChange({ ...value, format }),
      })),
    });
  }

  return (
    <>
      <Button variant="outline" icon="scan-outline" label={editor.scan} onPress={onScan} />
      <TextField
        label={editor.number}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        hint={editor.numberHint}
        error={error}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SelectField label={editor.format} value={describeFormat()} onPress={openFormatMenu} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md, borderRadius: radii.card },
  // The minimum height is a drawn code's, so that the fields stay in place while a number is typed.
  panel: {
    justifyContent: "center",
    minHeight: 122,
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: fixedColors.white,
  },
});
