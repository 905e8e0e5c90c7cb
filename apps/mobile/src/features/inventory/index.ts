export * from "./InventoryTile";
export { MedicineRow } from "./ItemRow";
export * from "./logic";
export { startMedicineNotifications } from "./medicineNotifications";
export * from "./routes";
