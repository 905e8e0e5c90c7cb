export { limits } from "./generated/limits";
export * from "./types";
