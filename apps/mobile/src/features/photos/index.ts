export * from "./photoUploads";
