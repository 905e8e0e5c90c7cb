// Renders the app icons and splash images from the brand drawing: `npx tsx scripts/generateIcons.ts`.
import { colors, type Colors, fixedColors } from "@mantel/theme";
import { getShelfShapes, type Shape, SHELF_SIZE } from "@mantel/ui/src/drawings/shelfShapes";
import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const IMAGE_SIZE = 1024;

function drawShapes(shapes: Shape[], getColor: (role: keyof Colors) => string): string {
  return shapes
    .map(({ path, fill, stroke, strokeWidth = 0 }) => {
      const paint = `fill="${fill ? getColor(fill) : "none"}" stroke="${stroke ? getColor(stroke) : "none"}"`;
      return `<path d="${path}" ${paint} stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
    })
    .join("");
}

/** Centres the drawing in a square whose side is `viewSize` drawing units. */
function createSvg(content: string, viewSize: number, background = "transparent"): string {
  const viewBox = [
    (SHELF_SIZE.width - viewSize) / 2,
    (SHELF_SIZE.height - viewSize) / 2 + 6,
    viewSize,
    viewSize,
  ].join(" ");
  return `<body style="margin:0"><svg viewBox="${viewBox}" style="display:block;background:${background}">${content}</svg>`;
}

const shapes = getShelfShapes("clock");
const shapesWithoutHalo = shapes.slice(1);
const drawIn = (roles: Colors, selection = shapes): string => drawShapes(selection, (role) => roles[role]);
const silhouetteMask = drawShapes(shapesWithoutHalo, (role) =>
  role === "surface" ? fixedColors.black : fixedColors.white,
);

// Android crops an adaptive icon to a circle of about 61% of its side.
const images = {
  icon: createSvg(drawIn(colors.light, shapesWithoutHalo), 232, colors.light.primaryTint),
  "adaptive-icon": createSvg(drawIn(colors.light), 345),
  "monochrome-icon": createSvg(
    `<mask id="mask">${silhouetteMask}</mask><rect width="200" height="160" fill="white" mask="url(#mask)"/>`,
    345,
  ),
  splash: createSvg(drawIn(colors.light), 240),
  "splash-dark": createSvg(drawIn(colors.dark), 240),
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, html] of Object.entries(images)) {
    await page.setContent(html);
    await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

void renderImages();
