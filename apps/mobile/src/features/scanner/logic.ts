export * from "./gtin";
