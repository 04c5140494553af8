export const settings = {
  firebase: { apiKey: 'key', projectId: 'demo-release', appId: '1:1:web:1' },
  google: {
    webClientId: '1-web.apps.googleusercontent.com',
    iosClientId: '1-ios.apps.googleusercontent.com',
  },
};
