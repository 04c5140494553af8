module.exports = {
  dependencies: {
    // Apple's sign-in is offered on iOS alone.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
  },
};
