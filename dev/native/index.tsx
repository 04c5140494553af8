import { AppRegistry, Platform } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { device } from '../../services/device';
import { startFirebase } from '../../services/device/firebase';
import type { Services } from '../../services/platform';
import {
  connectEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../app/connectEmulators';
import { testApple, testGoogle } from '../app/identities';
import { createTestStore } from '../app/testStore';
import { DEV_BASE_PORT, portsFrom } from '../standInApi';

const ports = portsFrom(DEV_BASE_PORT);
const firebase = startFirebase(DEMO_FIREBASE_OPTIONS);
connectEmulators(firebase, ports);
const { billing, Sheet } = createTestStore(ports, device.openStore);

const services: Services = {
  firebase,
  device,
  identity: {
    google: testGoogle,
    apple: Platform.OS === 'ios' ? testApple : undefined,
  },
  billing,
};

const Afterword = () => (
  <>
    <App services={services} />
    <Sheet />
  </>
);

AppRegistry.registerComponent(name, () => Afterword);
