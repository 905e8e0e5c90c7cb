/** A fork and a knife, as SVG markup. */
export function buildMealIconSvg(color: string): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="${color}">` +
    '<path d="M4 2a1 1 0 0 1 1 1v5h1.5V3a1 1 0 0 1 2 0v5H10V3a1 1 0 0 1 2 0v6a4 4 0 0 1-3 3.9v7.6a1.5 1.5 0 0 1-3 0v-7.6A4 4 0 0 1 3 9V3a1 1 0 0 1 1-1z"/>' +
    '<path d="M20 2a1 1 0 0 1 1 1v17.5a1.5 1.5 0 0 1-3 0V15h-2a1.5 1.5 0 0 1-1.5-1.5C14.5 7.5 16.5 2 20 2z"/>' +
    "</svg>"
  );
}
