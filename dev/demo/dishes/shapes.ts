// SVG fragments for food seen from above. Each is centred on the origin.

export function drawCircle(radius: number, fill: string, x: number = 0, y: number = 0): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawBox(width: number, height: number, radius: number, fill: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawLine(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function translateShape(
  shape: string,
  x: number,
  y: number,
  angle: number = 0,
  scale: number = 1,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shape}</g>`;
}

export function addShadow(shape: string): string {
  return `<g style="filter: drop-shadow(5px 8px 6px rgba(50, 25, 5, 0.3))">${shape}</g>`;
}

/** Spreads copies of `shapes` over a disc along a golden-angle spiral, which looks random and leaves no gaps. */
export function scatterShapes(shapes: string[], count: number, radius: number, phase: number = 0): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = index * 2.39996 + phase;
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const shape = shapes[index % shapes.length] ?? "";
    return translateShape(
      shape,
      distance * Math.cos(angle),
      distance * Math.sin(angle),
      (index * index * 37 + phase * 90) % 360,
      0.85 + ((index * 7) % 4) / 10,
    );
  }).join("");
}

export function drawLeaf(fill: string = "#4f7d34"): string {
  return `<path d="M-22 0Q-4-19 22 0Q-4 19-22 0" fill="${fill}"/>${drawLine("M-19 0H14", "#ffffff55", 1.5)}`;
}

export function drawPlate(rim: string, well: string): string {
  return (
    addShadow(drawCircle(178, rim)) +
    drawCircle(168, "#ffffff30") +
    drawCircle(164, rim) +
    drawCircle(146, well)
  );
}

export function drawSaucer(rim: string, content: string): string {
  return addShadow(drawCircle(52, rim)) + drawCircle(42, "#00000018") + content;
}

export function drawCitrusSlice(peel: string, flesh: string): string {
  const segments = [0, 45, 90, 135].map((angle) =>
    translateShape(drawLine("M-29 0H29", "#fffbe6", 2.5), 0, 0, angle),
  );
  return (
    addShadow(drawCircle(36, peel)) + drawCircle(32, "#fffbe6") + drawCircle(28, flesh) + segments.join("")
  );
}

export function drawNapkin(fill: string): string {
  const stripes = [-78, -66, 66, 78].map((x) => drawLine(`M${x}-168V168`, "#ffffff70", 4));
  return drawBox(200, 340, 8, fill) + stripes.join("");
}

export const spoon =
  addShadow(`${drawLine("M0-50V120", "#d9b26a", 12)}<ellipse cy="-82" rx="26" ry="38" fill="#d9b26a"/>`) +
  `<ellipse cy="-84" rx="18" ry="29" fill="#e9ca8d"/>`;

export const fork = addShadow(
  drawLine("M0-50V120", "#d9b26a", 12) +
    drawLine("M-17-118V-76Q-17-54 0-54T17-76V-118M0-118V-54", "#d9b26a", 8),
);

export const tomato =
  addShadow(drawCircle(24, "#d9432b")) +
  drawCircle(6, "#ffffff50", -9, -10) +
  drawLine("M-8 2L8-2M-3-8L3 8M-6 7L6-7", "#3f6b2a", 3);
