import { IconButton } from '../../src/components/ui/IconButton';
import { useIsRead } from '../../src/hooks/useHeadlines';
import { useIsSourceHidden } from '../../src/hooks/useSources';
import { createNumberedItems } from '../fakes/feeds';
import { installFakeClock } from '../support/fakeClock';
import { createFakePhone, launchApp, openTab, performAction, pressButton } from '../support/launchApp';

function mockExport(modulePath, name) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

// Each render of a headline calls useIsRead, and each render of a source row calls useIsSourceHidden.
jest.mock('../../src/hooks/useHeadlines', () => mockExport('../../src/hooks/useHeadlines', 'useIsRead'));
jest.mock('../../src/hooks/useSources', () => mockExport('../../src/hooks/useSources', 'useIsSourceHidden'));
jest.mock('../../src/components/ui/IconButton', () => mockExport('../../src/components/ui/IconButton', 'IconButton'));

installFakeClock();

const getRenderedTitles = () => [...new Set(useIsRead.mock.calls.map(([{ title }]) => title))];

async function starBeta(sortMode) {
  const phone = createFakePhone();
  phone.seedUserData({ settings: { sortMode } });
  await launchApp(phone);
  await openTab('Gazeteler');
  jest.clearAllMocks();
  await pressButton('Beta: favorilere ekle');
}

test("a star renders only its own row's button", async () => {
  await starBeta('az');

  expect(IconButton.mock.calls.map(([{ label }]) => label)).toEqual(['Beta: favorilerden çıkar']);
  expect(useIsSourceHidden).not.toHaveBeenCalled();
});

test('a star that moves its row to the favorites renders no other row', async () => {
  await starBeta('custom');

  expect(new Set(useIsSourceHidden.mock.calls.flat())).toEqual(new Set(['beta']));
});

test('a star renders no headline of the hidden feed', async () => {
  await starBeta('custom');

  expect(getRenderedTitles()).toEqual([]);
});

test('a refresh that changes nothing renders no headline', async () => {
  const stores = await launchApp(createFakePhone());
  jest.clearAllMocks();

  await performAction(() => stores.actions.refreshFeeds('manual'));

  expect(getRenderedTitles()).toEqual([]);
});

test('a refresh renders only the headline that changed', async () => {
  const phone = createFakePhone();
  const stores = await launchApp(phone);
  const [firstItem, ...otherItems] = createNumberedItems('Beta', 4, 6);
  phone.internet.setFeed('beta', [{ ...firstItem, title: 'Düzeltilmiş başlık' }, ...otherItems]);
  jest.clearAllMocks();

  await performAction(() => stores.actions.refreshFeeds('manual'));

  expect(getRenderedTitles()).toEqual(['Düzeltilmiş başlık']);
});
