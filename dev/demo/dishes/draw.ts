// Draws the demo recipes' pictures. Run `npx tsx dev/demo/dishes/draw.ts` after changing one.
import { join } from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "../../../scripts/findChromium";

import {
  addShadow,
  drawBox,
  drawCircle,
  drawCitrusSlice,
  drawLeaf,
  drawLine,
  drawNapkin,
  drawPlate,
  drawSaucer,
  fork,
  scatterShapes,
  spoon,
  tomato,
  translateShape,
} from "./shapes";

const SIZE = { width: 900, height: 600 };

const pepper = scatterShapes([drawCircle(1.5, "#4a2c18")], 34, 110, 2);
const herbs = [drawBox(9, 4, 2, "#3f7a2c"), drawBox(6, 5, 2, "#5c9a3a")];
const sprig = addShadow(scatterShapes([drawLeaf(), drawLeaf("#6a9a45")], 5, 30));
const lemon = drawCitrusSlice("#efc52f", "#f8e06a");
const lime = drawCitrusSlice("#5c9a3a", "#b9d96a");
const pumpkinCube = drawBox(29, 27, 7, "#d4641a") + translateShape(drawBox(23, 20, 6, "#f08a2c"), -1, -2);
const pumpkin =
  addShadow(
    [0, 1, 2, 3, 4, 5, 6, 7]
      .map((index) =>
        translateShape(
          `<ellipse cx="26" rx="38" ry="33" stroke="#c85f16" stroke-width="2" fill="${index % 2 ? "#e2741f" : "#f08a2c"}"/>`,
          0,
          0,
          index * 45,
        ),
      )
      .join(""),
  ) + drawCircle(10, "#5d6b33");
const bread =
  addShadow(`<ellipse rx="62" ry="42" fill="#a8642a"/>`) +
  `<ellipse rx="55" ry="35" fill="#f3dcaa"/>` +
  scatterShapes([drawBox(7, 4, 2, "#dcbc7c")], 12, 29);
const taco =
  addShadow(`<path d="M-92 22A92 80 0 0 1 92 22Z" fill="#e0ac4c"/>`) +
  [-70, -52, -34, -17, 0, 17, 34, 52, 70]
    .map((angle) =>
      translateShape(
        translateShape(
          scatterShapes(
            [
              drawLeaf("#6aa33e"),
              drawBox(15, 15, 4, "#d9432b"),
              drawCircle(6, "#4a2a24"),
              drawBox(20, 6, 3, "#8a3f8f"),
              drawCircle(5, "#ffd23e"),
            ],
            6,
            15,
            angle,
          ),
          0,
          -66,
        ),
        0,
        22,
        angle,
      ),
    )
    .join("") +
  addShadow(`<path d="M-92 26A92 62 0 0 1 92 26Q0 44-92 26" fill="#f6d27c"/>`) +
  translateShape(scatterShapes([drawBox(7, 4, 2, "#d9a247")], 9, 26), 0, 2);
const pancake = addShadow(drawCircle(104, "#f0c878")) + drawCircle(95, "#d9963f");
const blueberry =
  drawCircle(11, "#3c4a86") + drawCircle(3, "#232c58", 2, -2) + drawCircle(2.5, "#ffffff50", -4, 3);
const raspberry = scatterShapes([drawCircle(5.5, "#cf2f4f"), drawCircle(5.5, "#e44d68")], 11, 11);

const dishes: Record<string, [background: string, ...shapes: string[]]> = {
  risotto: [
    "#7d8f5b",
    translateShape(drawNapkin("#efe3c8"), -205, 50, -12),
    translateShape(fork, -235, 30, -12),
    translateShape(pumpkin, 245, -125),
    translateShape(sprig, 235, 120),
    drawPlate("#fffaf2", "#f1e8d6"),
    drawCircle(124, "#efb03f"),
    scatterShapes(
      [drawBox(14, 6, 3, "#fbd983"), drawBox(14, 6, 3, "#f7c760"), drawBox(13, 6, 3, "#e39c2c")],
      520,
      122,
    ),
    scatterShapes([pumpkinCube], 11, 102, 1),
    scatterShapes([drawBox(22, 9, 2, "#fff6dc")], 9, 88, 4),
    pepper,
    scatterShapes([drawLeaf("#5d7d4a"), drawLeaf("#76945e")], 4, 34),
  ],
  soup: [
    "#e9cfa6",
    translateShape(drawNapkin("#b5562b"), 215, 30, 10),
    translateShape(spoon, 236, 10, 10),
    translateShape(bread, -245, -95, -30),
    translateShape(bread, -240, 110, 25),
    drawPlate("#2f6f6c", "#245855"),
    drawCircle(138, "#cf6a1e"),
    drawCircle(130, "#e2822a"),
    scatterShapes([drawCircle(4.5, "#b8561a"), drawCircle(4.5, "#f0a548")], 150, 126),
    scatterShapes([pumpkinCube], 7, 116, 3),
    drawLine("M2 2q16-14 20 6t-24 26t-36-36t44-44t56 52t-50 62", "#fff3dc", 9),
    scatterShapes(herbs, 26, 84),
  ],
  pie: [
    "#a9c4d6",
    translateShape(drawNapkin("#fffaf2"), -170, 60, 70),
    translateShape(lemon, 252, -130),
    translateShape(
      drawSaucer("#fffaf2", scatterShapes([drawCircle(6, "#6aa33e"), drawCircle(6, "#86bb52")], 40, 36)),
      255,
      125,
    ),
    translateShape(
      addShadow(drawBox(430, 100, 30, "#24508f") + drawBox(380, 280, 56, "#2b5cb0")) +
        drawBox(346, 246, 42, "#d08f38") +
        drawBox(332, 232, 38, "#f6dc9a") +
        [-88, -59, -30, -1, 28, 57, 86]
          .map(
            (y) =>
              drawLine(`M-144 ${y}q18-14 36 0${"t36 0".repeat(7)}`, "#e3b05a", 10) +
              drawLine(`M-144 ${y + 9}q18-14 36 0${"t36 0".repeat(7)}`, "#fdf0c6", 5),
          )
          .join("") +
        scatterShapes([drawBox(18, 7, 4, "#bf7a2c90")], 16, 108) +
        scatterShapes(herbs, 36, 100, 1),
      -8,
      0,
      -8,
    ),
  ],
  tacos: [
    "#dd8a62",
    translateShape(lime, -245, -120),
    translateShape(lime, -222, 135, 20, 0.8),
    translateShape(
      drawSaucer(
        "#2f6f6c",
        drawCircle(38, "#c8372a") + scatterShapes([...herbs, drawBox(7, 7, 2, "#f6e7d0")], 18, 30),
      ),
      245,
      -105,
    ),
    translateShape(sprig, 240, 115),
    drawPlate("#fffaf2", "#f1e8d6"),
    translateShape(taco, -18, -62, -14, 1.1),
    translateShape(taco, 0, 12, -14, 1.2),
    translateShape(taco, 20, 86, -14, 1.1),
  ],
  pizza: [
    "#40525e",
    translateShape(tomato, -245, -110),
    translateShape(tomato, -218, -160, 40, 0.85),
    translateShape(sprig, -240, 120),
    translateShape(tomato, 250, -120, 80),
    addShadow(drawLine("M0 0L275 150", "#c08f55", 46) + drawCircle(188, "#c08f55")),
    addShadow(drawCircle(168, "#e8b565")),
    scatterShapes([drawBox(16, 7, 4, "#b9772f")], 70, 163),
    drawCircle(146, "#cb3f22"),
    scatterShapes(
      [drawCircle(21, "#fdf0cf") + drawCircle(15, "#fdf0cf", 15, 8) + drawCircle(4, "#eac474", 4, -5)],
      15,
      124,
    ),
    scatterShapes([`<circle r="6" fill="none" stroke="#33261f" stroke-width="5"/>`], 12, 130, 2),
    [15, 75, 135]
      .map((angle) => translateShape(drawLine("M-166 0H166", "#6d2a1460", 2.5), 0, 0, angle))
      .join(""),
    scatterShapes([drawLeaf("#3f7a2c")], 8, 112, 4),
  ],
  pancakes: [
    "#ecc3c4",
    translateShape(drawNapkin("#fffaf2"), 215, 40, 8),
    translateShape(fork, 236, 20, 8),
    translateShape(drawSaucer("#fffaf2", scatterShapes([blueberry], 11, 31)), -245, -110),
    translateShape(scatterShapes([raspberry, blueberry], 4, 40), -235, 125),
    drawPlate("#8fb3a8", "#a5c4ba"),
    translateShape(pancake, 20, 20),
    translateShape(pancake, -20, 8),
    translateShape(pancake, 0, -14),
    `<path d="M-52-44Q-10-88 42-58T66 10Q92 70 66 84T34 40Q-10 58-46 26T-52-44" fill="#a9571acc"/>`,
    translateShape(scatterShapes([blueberry, raspberry, blueberry], 11, 92, 1), 0, -10),
    translateShape(addShadow(drawBox(42, 36, 7, "#fdeba2")), 0, -16, 18),
  ],
};

async function renderDishes(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: SIZE });
  for (const [name, [background, ...shapes]] of Object.entries(dishes)) {
    await page.setContent(
      `<body style="margin: 0; background: ${background}"><svg viewBox="-315 -210 630 420" style="display: block">${shapes.join("")}</svg>`,
    );
    await page.screenshot({ path: join(__dirname, `${name}.jpg`), quality: 75 });
  }
  await browser.close();
}

void renderDishes();
