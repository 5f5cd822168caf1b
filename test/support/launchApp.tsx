import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Dimensions, View } from 'react-native';
import { App } from '../../src/App';
import { createAppStores } from '../../src/store/createAppStores';
import { createEmitter, createFakeDevice } from '../fakes/fakeDevice';
import { advanceTime } from './fakeClock';

/** A fake device with the services that only the UI uses. */
export function createFakePhone(manifest) {
  const phone = createFakeDevice(manifest);
  const linkEvents = createEmitter();
  const backButton = createEmitter();
  const webViewHandle = { goBack: jest.fn(), goForward: jest.fn() };

  function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => webViewHandle);
    return <View testID="web-view" {...props} />;
  }

  Object.assign(phone.services, {
    backupFiles: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    deepLinks: { consumeInitialUrl: jest.fn(() => null), subscribe: linkEvents.subscribe },
    composeMail: jest.fn(async () => true),
    openExternalUrl: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
    setNativeTheme: jest.fn(),
    subscribeToBackButton: backButton.subscribe,
    resolveImageUrl: (url) => url,
    WebView: FakeWebView,
    RefreshControl: (props) => <View testID="refresh-control" {...props} />,
    dragActivationDistance: 20,
  });

  return {
    ...phone,
    webViewHandle,
    openLink: (url) => performAction(() => linkEvents.emit(url)),
    pressBackButton: () => performAction(() => backButton.emit()),
    setPickedFile(text) {
      const bytes = Buffer.from(text);
      phone.services.backupFiles.pickFile.mockResolvedValue({ byteCount: bytes.length, readBytes: async () => bytes });
    },
  };
}

const SETTLE_DURATION_MS = 50;

/** Runs `action`, then lets the promises and short timers that it started finish. */
export async function performAction(action = () => {}, durationMs = SETTLE_DURATION_MS) {
  await act(async () => {
    action();
    await advanceTime(durationMs);
  });
  await act(() => advanceTime(SETTLE_DURATION_MS));
}

export function setWindowWidth(width) {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

export async function launchApp(phone, { width = 390 } = {}) {
  phone.endProcess();
  setWindowWidth(width);
  const stores = createAppStores(phone.services);
  render(<App services={phone.services} stores={stores} />);
  await performAction();
  return stores;
}

export function relaunchApp(phone) {
  screen.unmount();
  return launchApp(phone);
}

export const pressByRole = (role, name) => performAction(() => fireEvent.press(screen.getByRole(role, { name })));
export const pressButton = (name) => pressByRole('button', name);
export const pressText = (text) => performAction(() => fireEvent.press(screen.getByText(text)));
export const openTab = (name) => performAction(() => fireEvent.press(screen.getByLabelText(name)));
export const typeText = (label, text) => performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const emitWebViewEvent = (name, event) => performAction(() => screen.getByTestId('web-view').props[name](event));
export const pullList = () => performAction(() => screen.getByTestId('refresh-control').props.onRefresh());

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** FlashList recycles cells, so tree order is not screen order. Each cell has its row's `index`. */
function getRowIndex(node) {
  for (let ancestor = node; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.props.index === 'number') return ancestor.props.index;
  }
  return -1;
}

function getRowTexts(testId, container) {
  return (container ? within(container) : screen)
    .queryAllByTestId(testId)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(getTextContent);
}

export const getShownTitles = () => getRowTexts('headline-title');
export const getShownSourceNames = (container) => getRowTexts('source-name', container);

export async function openSourceDetail(name) {
  await openTab('Gazeteler');
  await pressText(name);
}

export async function addCustomSource(name, homepageUrl, rssUrl = '') {
  await pressButton('Gazete ekle');
  await typeText('Gazete adı', name);
  await typeText('Web adresi', homepageUrl);
  await typeText('RSS adresi', rssUrl);
  await pressButton('Kaydet');
}
