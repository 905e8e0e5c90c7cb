export { useAdditionContext } from "./hooks";
export * from "./logic";
export * from "./OpenListRow";
export * from "./routes";
