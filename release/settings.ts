/** Fill these in before a release build. They ship inside the app, so none is a secret. */
export const settings = {
  /** From the web app under the Firebase project's settings. */
  firebase: {
    apiKey: '',
    projectId: '',
    appId: '',
  },
  /** OAuth clients of the same project. */
  google: {
    webClientId: '',
    iosClientId: '',
  },
};
