export * from "./amounts";
export * from "./listChanges";
export * from "./listRows";
export * from "./parseLine";
