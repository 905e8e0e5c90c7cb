import { showToast, ThemeProvider } from "@mantel/ui";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatter, useServices } from "../session";
import { useHousehold, useRecord } from "../sync";

import { type CalendarSelection, formatPeriodTitle } from "./calendarDays";
import { CalendarImage } from "./CalendarImage";
import { strings } from "./strings";
import { useCalendarDays } from "./useCalendarDays";

interface ImageShareProps {
  selection: CalendarSelection;
  onDone: () => void;
}

/** While mounted, it draws the month or week outside the screen, and hands it to the share sheet as a PNG. */
export function ImageShare({ selection, onDone }: ImageShareProps): ReactElement {
  const { viewCapture, sharing } = useServices();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const days = useCalendarDays(selection);
  const title = formatPeriodTitle(selection, useFormatter());
  const member = useRecord("member", selection.memberId);
  const subtitle = strings.image.subtitle(useHousehold().name, member?.display_name);

  const shareImage = useEffectEvent(async () => {
    try {
      const uri = await viewCapture.capturePng(viewRef.current as View, title.replace(/\W+/g, "-"));
      await sharing.shareFile({ uri, mimeType: "image/png", title });
    } catch {
      showToast(strings.image.failure);
    }
    onDone();
  });

  useEffect(() => {
    // Layout is reported before the native views are mounted, which happens by the next frame.
    const frame = isLaidOut ? requestAnimationFrame(() => void shareImage()) : undefined;
    return () => (frame === undefined ? undefined : cancelAnimationFrame(frame));
  }, [isLaidOut]);

  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={viewRef} testID="calendar-image" collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {/* Light colors suit any recipient's screen, and paper. */}
        <ThemeProvider scheme="light">
          <CalendarImage selection={selection} days={days} subtitle={subtitle} />
        </ThemeProvider>
      </View>
    </View>
  );
}

// The size only lifts the screen's limits from the image, which takes what it needs of it.
const OFFSCREEN_SIZE = 5000;

const styles = StyleSheet.create({
  offscreen: {
    position: "absolute",
    top: 0,
    left: -OFFSCREEN_SIZE,
    width: OFFSCREEN_SIZE,
    height: OFFSCREEN_SIZE,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
});
