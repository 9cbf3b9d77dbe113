module.exports = {
  dependencies: {
    // Android records through MicrophoneModule.kt instead.
    'react-native-audio-api': { platforms: { android: null } },
  },
};
