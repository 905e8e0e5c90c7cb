export * from "./Photo";
export * from "./PhotoField";
export * from "./photoUploads";
export { getPhotoCache } from "./PhotoCache";
