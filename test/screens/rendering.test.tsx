import { SourceLogo } from '../../src/components/source/SourceLogo';
import { IconButton } from '../../src/components/ui/IconButton';
import { installFakeClock } from '../support/fakeClock';
import { createFakePhone, launchApp, openTab, performAction, pressButton } from '../support/launchApp';

// Every source row and headline card renders a logo, so its calls count their renders.
jest.mock('../../src/components/source/SourceLogo', () => ({ SourceLogo: jest.fn(() => null) }));
jest.mock('../../src/components/ui/IconButton', () => ({
  IconButton: jest.fn(jest.requireActual('../../src/components/ui/IconButton').IconButton),
}));

installFakeClock();

const SOURCE_ROW_LOGO_SIZE = 40;

test("a star renders only its own row's button", async () => {
  const phone = createFakePhone();
  phone.seedUserData({ settings: { sortMode: 'az' } });
  await launchApp(phone);
  await openTab('Gazeteler');
  jest.clearAllMocks();

  await pressButton('Beta: favorilere ekle');

  expect(IconButton.mock.calls.map(([{ label }]) => label).filter((label) => label.includes('favori'))).toEqual([
    'Beta: favorilerden çıkar',
  ]);
  expect(SourceLogo.mock.calls.filter(([{ size }]) => size === SOURCE_ROW_LOGO_SIZE)).toEqual([]);
});

test('a refresh that changes nothing renders no headline', async () => {
  const stores = await launchApp(createFakePhone());
  jest.clearAllMocks();

  await performAction(() => stores.actions.refreshFeeds('manual'));

  expect(SourceLogo).not.toHaveBeenCalled();
});
