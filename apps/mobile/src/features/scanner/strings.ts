export const strings = {
  torchOn: "Turn the torch on",
  torchOff: "Turn the torch off",
  denied: {
    title: "Mantel can’t use the camera",
    hint: "It needs the camera to read barcodes. Allow it in your phone’s settings.",
  },
  failed: { title: "The camera didn’t start", hint: "Another app may be using it." },
  typeInstead: "Type it instead",
};
