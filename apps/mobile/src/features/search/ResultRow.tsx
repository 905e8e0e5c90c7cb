import { createStyles, IconTile, Row, Text } from "@mantel/ui";
import type { ReactElement } from "react";
import { Keyboard, Text as NativeText } from "react-native";

import { openRoute, useAppNavigation } from "../../common/navigation";
import { useFormatter, useToday } from "../session";
import { useRecords } from "../sync";

import { describeResult } from "./describeResult";
import { findExcerpt, splitAtMatches } from "./highlights";
import { getSearchTexts, type SearchRecord } from "./searchIndex";

export function ResultRow({
  record,
  terms,
}: {
  record: SearchRecord;
  terms: readonly string[];
}): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tone, summary, route } = describeResult(record, useRecords(), useToday(), useFormatter());
  const [title, ...details] = getSearchTexts(record);
  const excerpt = findExcerpt(title, details, terms);
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={<HighlightedText text={title} terms={terms} />}
      subtitle={
        excerpt ? (
          <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
            {record.type === "event" ? `${summary} · ` : null}
            <HighlightedText text={excerpt} terms={terms} />
          </Text>
        ) : (
          summary
        )
      }
      hasChevron
      onPress={() => {
        Keyboard.dismiss();
        openRoute(navigation, route);
      }}
    />
  );
}

/** Inherits its font from the surrounding Text. */
function HighlightedText({ text, terms }: { text: string; terms: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <NativeText>
      {splitAtMatches(text, terms).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </NativeText>
      ))}
    </NativeText>
  );
}

const useStyles = createStyles((colors) => ({
  match: { color: colors.warning, backgroundColor: colors.warningTint },
}));
