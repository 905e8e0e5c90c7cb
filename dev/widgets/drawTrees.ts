// Draws native widget trees as HTML for review. CSS approximates LinearLayout and SwiftUI stacks.
import { readFileSync } from "node:fs";
import path from "node:path";

import { fontFamilies } from "@mantel/theme";

import { buildMealIconSvg } from "../../apps/mobile/src/platform/widgets/layout/mealIcon";

import type { AndroidTree, IosTree } from "./nativeTrees";

type Style = Record<string, unknown>;

const SERIF_FAMILY = "AlegreyaLining_800ExtraBold";
const UNITLESS_PROPERTIES = new Set(["flex-grow", "flex-shrink", "-webkit-line-clamp"]);
const GRAVITY_CENTER_VERTICAL = 16;

/** The `@font-face` rules that the drawn trees need. */
export function buildFontCss(): string {
  const sansFiles = ["400Regular", "600SemiBold", "700Bold"].map((weight) =>
    require.resolve(`@expo-google-fonts/nunito-sans/${weight}/NunitoSans_${weight}.ttf`),
  );
  return [path.join(__dirname, `../../apps/mobile/assets/fonts/${SERIF_FAMILY}.ttf`), ...sansFiles]
    .map((file) => {
      const source = `url(data:font/ttf;base64,${readFileSync(file, "base64")})`;
      return `@font-face { font-family: ${path.basename(file, ".ttf")}; src: ${source} }`;
    })
    .join("\n");
}

function drawBox(style: Style, content: string): string {
  const declarations = Object.entries({ "box-sizing": "border-box", "flex-shrink": 0, ...style })
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${name}:${value}${typeof value === "number" && !UNITLESS_PROPERTIES.has(name) ? "px" : ""}`,
    );
  return `<div style="${declarations.join(";")}">${content}</div>`;
}

function drawText(text: unknown, maxLines: unknown, style: Style): string {
  const truncation =
    maxLines === 1
      ? { "white-space": "nowrap", "text-overflow": "ellipsis" }
      : { display: "-webkit-box", "-webkit-box-orient": "vertical", "-webkit-line-clamp": maxLines };
  const escapedText = String(text).replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return drawBox({ overflow: "hidden", "max-width": "100%", ...truncation, ...style }, escapedText);
}

export function drawAndroidTree({ type, props, children }: AndroidTree): string {
  const toLength = (value: unknown): unknown => (value === "match_parent" ? "100%" : value);
  const size = { width: toLength(props.width), height: toLength(props.height) };
  if (type === "SvgWidget") {
    return drawBox(size, String(props.svgString));
  }
  if (type === "TextWidget") {
    const style = {
      ...size,
      "font-family": props.fontFamily,
      "font-size": props.fontSize,
      color: props.color,
    };
    return drawText(props.text, props.maxLines, style);
  }
  const { padding, borderRadius, separator } = props as Record<string, Record<string, number> | undefined>;
  return drawBox(
    {
      ...size,
      display: "flex",
      "flex-direction": props.orientation === "HORIZONTAL" ? "row" : "column",
      "align-items": Number(props.gravity) & GRAVITY_CENTER_VERTICAL ? "center" : "flex-start",
      "flex-grow": props.weight,
      gap: separator?.size,
      padding: padding && `${padding.top}px ${padding.right}px ${padding.bottom}px ${padding.left}px`,
      "border-radius": borderRadius?.topLeft,
      background: props.backgroundColor,
    },
    children.map(drawAndroidTree).join(""),
  );
}

/** iOS draws with its own serif and rounded typefaces and its own icon. The app's stand in for them here. */
export function drawIosTree({ type, props }: IosTree): string {
  const findModifier = (name: string): Style => props.modifiers?.find(({ $type }) => $type === name) ?? {};
  const findColor = (name: string): unknown => (findModifier(name).style as Style | undefined)?.color;
  const [frame, font, padding] = [findModifier("frame"), findModifier("font"), findModifier("padding")];
  const color = findColor("foregroundStyle");
  const size = {
    width: frame.maxWidth ? 0 : frame.width,
    height: frame.height,
    "flex-grow": frame.maxWidth ? 1 : 0,
  };
  const content = [props.children ?? []].flat().map(drawIosTree).join("");

  switch (type) {
    case "VStackView":
      return drawBox(
        {
          display: "flex",
          "flex-direction": "column",
          height: "100%",
          padding: `${padding.vertical ?? 16}px ${padding.horizontal ?? 16}px`,
          "border-radius": 22,
          background: findColor("containerBackground"),
        },
        content,
      );
    case "HStackView":
      return drawBox({ ...size, display: "flex", "align-items": "center", gap: props.spacing }, content);
    case "TextView": {
      const sansFamily = font.weight === "regular" ? fontFamilies.regular : fontFamilies.bold;
      const family = font.design === "serif" ? SERIF_FAMILY : sansFamily;
      const style = { ...size, color, "font-family": family, "font-size": font.size, "line-height": "1.2" };
      return drawText(props.text, findModifier("lineLimit").limit, style);
    }
    case "RoundedRectangleView":
      return drawBox({ ...size, background: color, "border-radius": props.cornerRadius }, "");
    case "ImageView":
      return drawBox({ width: font.size, height: font.size }, buildMealIconSvg(String(color)));
    case "SpacerView":
      return drawBox({ "flex-grow": 1 }, "");
    default:
      throw new Error(`drawIosTree has no drawing for type=${type}`);
  }
}
