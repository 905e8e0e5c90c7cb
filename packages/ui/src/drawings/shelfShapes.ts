import type { ColorRole } from "@mantel/theme";

/** An SVG path in the drawing's 200 × 160 view box. The shelf's top edge is at y = 113. */
export interface Shape {
  path: string;
  fill?: ColorRole;
  stroke?: ColorRole;
  strokeWidth?: number;
}

function createRectangle(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${across}${arc} ${radius} ${radius}v${down}${arc} ${-radius} ${radius}` +
    `h${-across}${arc} ${-radius} ${-radius}v${-down}${arc} ${radius} ${-radius}z`
  );
}

function createCircle(x: number, y: number, radius: number): string {
  return createRectangle(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}

const outline = { fill: "surface", stroke: "controlBorder", strokeWidth: 2 } as const;

const plant: Shape[] = [
  {
    path: "M38 87C22 80 18 62 23 52c12 5 18 19 15 35zM39 87c-2-18 6-33 20-39 4 16-4 33-20 39z",
    fill: "secondary",
  },
  { path: "M24 89h30l-4 24H28z", fill: "clay" },
];

const note: Shape[] = [
  { path: createRectangle(147, 73, 33, 39, 4), ...outline },
  { path: "M154 85h19M154 94h19M154 103h11", stroke: "controlBorder", strokeWidth: 2.5 },
];

const jar: Shape[] = [
  { path: createRectangle(149, 80, 29, 32, 7), ...outline },
  { path: createRectangle(151, 72, 25, 9, 3), fill: "clay" },
  { path: createRectangle(156, 91, 15, 11, 2), fill: "secondaryTint" },
];

const motifs = {
  clock: [
    { path: "M72 113V70a30 30 0 0 1 60 0v43z", fill: "text" },
    { path: createCircle(102, 72, 21), fill: "surface" },
    { path: "M102 59v14l9 6", stroke: "primary", strokeWidth: 4 },
    ...note,
  ],
  calendar: [
    { path: createRectangle(68, 46, 68, 66, 8), ...outline },
    { path: "M67 54a9 9 0 0 1 9-9h52a9 9 0 0 1 9 9v11H67z", fill: "primary" },
    { path: "M85 39v12M119 39v12", stroke: "text", strokeWidth: 5 },
    { path: "M83 80h1M101 80h1M119 80h1M83 97h1M101 97h1", stroke: "controlBorder", strokeWidth: 7 },
    { path: createCircle(119.5, 97, 6.5), fill: "secondary" },
    ...jar,
  ],
  checklist: [
    { path: createRectangle(72, 40, 60, 72, 7), ...outline },
    { path: createRectangle(88, 33, 28, 13, 5), fill: "text" },
    { path: "M82 63l4 4 7-8M82 80l4 4 7-8", stroke: "secondary", strokeWidth: 3.5 },
    { path: "M101 64h21M101 81h21M101 98h14", stroke: "controlBorder", strokeWidth: 3 },
    { path: createCircle(87, 98, 4.5), stroke: "primary", strokeWidth: 2.5 },
    ...jar,
  ],
  pot: [
    { path: "M72 76h62v24a13 13 0 0 1-13 13H85a13 13 0 0 1-13-13z", fill: "text" },
    { path: "M66 84h8M132 84h8", stroke: "text", strokeWidth: 5 },
    { path: `M70 73c6-13 60-13 66 0z${createCircle(103, 60, 4.5)}`, fill: "primary" },
    {
      path: "M88 52c-7-8 6-11 0-20M118 52c-7-8 6-11 0-20M103 45c-7-8 6-11 0-20",
      stroke: "controlBorder",
      strokeWidth: 2.5,
    },
    ...jar,
  ],
  basket: [
    { path: createCircle(91, 72, 11), fill: "secondary" },
    { path: "M104 80l13-33a7 7 0 0 1 13 5l-11 28z", fill: "clay" },
    { path: "M78 78c0-50 50-50 50 0", stroke: "text", strokeWidth: 4 },
    { path: "M67 77h72l-8 31a7 7 0 0 1-7 5H82a7 7 0 0 1-7-5z", fill: "text" },
    { path: "M87 88l2 15M103 88v15M119 88l-2 15", stroke: "surface", strokeWidth: 3 },
    ...note,
  ],
  medicine: [
    { path: "M90 60v-6a5 5 0 0 1 5-5h14a5 5 0 0 1 5 5v6", stroke: "text", strokeWidth: 4 },
    { path: createRectangle(68, 60, 68, 53, 9), fill: "text" },
    { path: createCircle(102, 86, 17), fill: "surface" },
    { path: "M102 77v18M93 86h18", stroke: "primary", strokeWidth: 5 },
    ...jar,
  ],
  freezer: [
    { path: createRectangle(73, 36, 58, 77, 9), fill: "text" },
    {
      path: "M102 57v40M85 67l34 20M119 67L85 87M96 60l6 6 6-6M96 94l6-6 6 6",
      stroke: "surface",
      strokeWidth: 3,
    },
    { path: "M82 46h12", stroke: "clay", strokeWidth: 4 },
    ...jar,
  ],
  cards: [
    { path: createRectangle(78, 48, 62, 42, 7), fill: "secondary" },
    { path: createRectangle(66, 66, 70, 47, 7), fill: "text" },
    { path: createRectangle(74, 76, 54, 28, 3), fill: "surface" },
    {
      path: "M81 82v16M87 82v16M90 82v16M97 82v16M104 82v16M107 82v16M114 82v16M121 82v16",
      stroke: "text",
      strokeWidth: 2,
    },
    ...note,
  ],
  wallet: [
    { path: createRectangle(78, 50, 44, 26, 4), fill: "secondary" },
    { path: createRectangle(68, 64, 68, 49, 9), fill: "text" },
    { path: createRectangle(112, 79, 28, 19, 8), fill: "primary" },
    { path: createCircle(122, 88.5, 3.5), fill: "surface" },
    {
      path: [104, 94, 84].map((y) => createRectangle(y === 94 ? 153 : 150, y, 27, 8.5, 4)).join(""),
      fill: "clay",
    },
  ],
  envelope: [
    { path: createRectangle(66, 60, 72, 52, 7), ...outline },
    { path: "M69 65l33 25 33-25", stroke: "controlBorder", strokeWidth: 2 },
    { path: createCircle(102, 89, 8), fill: "primary" },
    ...jar,
  ],
  magnifier: [
    { path: "M114 88l19 20", stroke: "primary", strokeWidth: 9 },
    { path: createCircle(98, 70, 24), fill: "surface", stroke: "text", strokeWidth: 7 },
    { path: "M85 68a13 13 0 0 1 11-11", stroke: "controlBorder", strokeWidth: 3 },
    ...note,
  ],
  lamp: [
    { path: "M102 76v32", stroke: "text", strokeWidth: 5 },
    { path: "M84 113c0-13 36-13 36 0z", fill: "text" },
    { path: "M86 40h32l14 38H72z", fill: "primary" },
    { path: "M120 78v12", stroke: "controlBorder", strokeWidth: 2 },
    ...note,
  ],
} satisfies Record<string, Shape[]>;

export type ShelfMotif = keyof typeof motifs;

export const SHELF_SIZE = { width: 200, height: 160 };

/** Returns the shapes of the brand drawing, back to front. The app icon is rendered from them too. */
export function getShelfShapes(motif: ShelfMotif): Shape[] {
  return [
    { path: createCircle(100, 78, 78), fill: "primaryTint" },
    ...plant,
    ...motifs[motif],
    {
      path: `${createRectangle(0, 113, 200, 11, 5.5)}M24 123h14v21l-14-8zM162 123h14v13l-14 8z`,
      fill: "primary",
    },
  ];
}
