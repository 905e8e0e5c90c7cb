export * from "./editorBackup";
export * from "./Photo";
export * from "./PhotoField";
export * from "./photoUploads";
