export function CardsTile(): null {
  return null;
}
