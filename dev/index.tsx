import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { registerHeadlessTasks } from '../src/platform/registerHeadlessTasks';
import { createAppStores } from '../src/store/createAppStores';
import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';
import { FakeAdService, SampleAd } from './standIns/FakeAdService';
import { keepScreenLayout } from './standIns/keepScreenLayout';
import { loadBrowserFonts } from './standIns/loadBrowserFonts';
import { WidgetGallery } from './widgetGallery/WidgetGallery';

const isBrowser = Platform.OS === 'web';
const query = new URLSearchParams(isBrowser ? window.location.search : '');
const ads = new FakeAdService({ isFailing: query.has('failingAds') });
const services = isBrowser ? createBrowserServices(ads) : createPhoneServices(ads);
const stores = createAppStores(services);

function DevelopmentApp() {
  return (
    <>
      <App services={services} stores={stores} />
      <SampleAd ads={ads} />
    </>
  );
}

function registerApp(): void {
  // The UI benchmark times the stored feed from this mark.
  performance.mark('firstRender');
  void stores.hydrate();
  registerRootComponent(query.has('widgets') ? WidgetGallery : DevelopmentApp);
}

if (isBrowser) {
  keepScreenLayout();
  void loadBrowserFonts().finally(registerApp);
} else {
  registerHeadlessTasks(stores);
  registerApp();
}
