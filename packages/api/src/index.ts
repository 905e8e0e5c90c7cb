export * from "./client";
export * from "./connection";
export * from "./errors";
export { limits } from "./generated/limits";
export * from "./types";
