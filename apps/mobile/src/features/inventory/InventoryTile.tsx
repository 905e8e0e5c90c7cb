export function InventoryTile(): null {
  return null;
}
