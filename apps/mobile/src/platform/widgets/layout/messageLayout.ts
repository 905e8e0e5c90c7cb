import { textSizes } from "@mantel/theme";

import { createText, getRoleColor, type WidgetLayout, type WidgetNode, type WidgetSize } from "./nodes";

export const HOME_URL = "mantel://home";
const MIN_SIZE_FOR_TITLE = { width: 240, height: 130 };
const MIN_WIDTH_FOR_LARGE_TITLE = 160;

interface MessageLayoutOptions {
  header: WidgetNode;
  heading: string;
  message: { title: string; hint: string };
  url: string;
  size: WidgetSize;
}

/** The empty, signed-out and out-of-date states. A small widget keeps only the hint, which says what to do. */
export function buildMessageLayout({
  header,
  heading,
  message,
  url,
  size,
}: MessageLayoutOptions): WidgetLayout {
  const { fontSize } = size.width >= MIN_WIDTH_FOR_LARGE_TITLE ? textSizes.body : textSizes.bodySmall;
  const title = createText(message.title, { font: "bold", size: fontSize, maxLines: 2 });
  const hint = createText(message.hint, { color: getRoleColor("textMuted"), maxLines: 2 });
  const compactHint = { ...hint, size: textSizes.caption.fontSize, maxLines: 3 };
  const hasRoomForTitle = size.width >= MIN_SIZE_FOR_TITLE.width || size.height >= MIN_SIZE_FOR_TITLE.height;
  return {
    background: getRoleColor("surface"),
    url,
    label: `${heading}. ${message.title}. ${message.hint}`,
    children: [header, { type: "spacer" }, ...(hasRoomForTitle ? [title, hint] : [compactHint])],
  };
}
