export { formatExpiry, listExpiringMedicines } from "./expiry";
export { parseExpiryDate } from "./parseExpiry";
