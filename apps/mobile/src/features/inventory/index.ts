export * from "./routes";
export * from "./medicineNotifications";
export * from "./InventoryTile";
