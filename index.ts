import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/platform/deviceServices';
import { registerHeadlessTasks } from './src/platform/registerHeadlessTasks';
import { createAppStores } from './src/store/createAppStores';

const services = createDeviceServices();
const stores = createAppStores(services);

void preventAutoHideAsync();
// Storage is read while the native root view is being created.
void stores.hydrate();
registerHeadlessTasks(stores);
registerRootComponent(() => createElement(App, { services, stores }));
