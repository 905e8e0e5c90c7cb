export * from "./effect";
export * from "./snapshot";
