/** The camera, the gallery and the photo cache. */
export type CaptureServices = object;
