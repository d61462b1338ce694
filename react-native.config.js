module.exports = {
  dependencies: {
    // ML Kit has no arm64 simulator slice; iOS scans with useObjectOutput.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
