module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, so ML Kit is linked on Android only.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
