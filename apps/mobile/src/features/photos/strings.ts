export const strings = {
  add: "Add a photo",
  addHint: "From the camera or your gallery",
  change: "Change photo",
  menuTitle: "Photo",
  takePhoto: "Take a photo",
  choosePhoto: "Choose from gallery",
  remove: "Remove photo",
  preparing: "Preparing the photo",
  uploadFailed: "The photo is only on this phone",
  editorRestored: "Mantel restarted. Add the photo again.",
  /** By error code. The server uses the same codes. */
  errors: {
    camera_denied: "Mantel needs the camera to take a photo. Allow it in your phone’s settings.",
    picker_failed: "That photo couldn’t be opened. Try another one.",
    not_an_image: "That file isn’t a picture. Choose a photo instead.",
    photo_too_large: "That photo is too large. The most is 15 MB and 50 megapixels.",
    too_many_photos: "Your household has reached its limit of 5,000 photos.",
    write_failed: "The photo couldn’t be saved. Free up some space on your phone and try again.",
  },
};
