import Constants from 'expo-constants';
import type { AdService, AppServices, AppWebViewProps } from '../src/types/services';
import { toMockPageUrl, toPublisherUrl } from './mockRouting';
import { createMockServices } from './mockServices';

/** The mock server runs on the same computer as Metro. */
export function createPhoneServices(ads: AdService): AppServices {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const origin = `http://${hostname}:${process.env.EXPO_PUBLIC_MOCK_SERVER_PORT}`;
  const services = createMockServices(origin, ads);

  function MockWebView({ source, onNavigationStateChange, ...props }: AppWebViewProps) {
    return (
      <services.WebView
        {...props}
        source={{ uri: toMockPageUrl(origin, source.uri, props.contentMode === 'desktop') }}
        onNavigationStateChange={(state) => onNavigationStateChange?.({ ...state, url: toPublisherUrl(state.url) })}
      />
    );
  }

  return { ...services, WebView: MockWebView };
}
