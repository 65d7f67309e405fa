module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  dependencies: {
    // iOS reads barcodes itself, so Google's ML Kit is linked on Android only.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
