import { AppRegistry, Platform } from 'react-native';
import App from './App';
import { name } from './app.json';
import { requireAll } from './release/requirements';
import { settings } from './release/settings';
import { device } from './services/device';
import { createAppleIdentity } from './services/device/appleIdentity';
import { startFirebase } from './services/device/firebase';
import { createGoogleIdentity } from './services/device/googleIdentity';

requireAll(settings);

const services = {
  firebase: startFirebase(settings.firebase),
  device,
  identity: {
    google: createGoogleIdentity(settings.google),
    apple:
      Platform.OS === 'ios'
        ? createAppleIdentity(settings.firebase.apiKey)
        : undefined,
  },
};

const Afterword = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Afterword);
