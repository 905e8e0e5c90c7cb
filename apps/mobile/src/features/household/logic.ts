export { findCountry, getCurrency } from "./countries";
export { formatInviteCode } from "./profile";
