import { screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { DAY_MS } from '../../src/config/limits';
import { PALETTES } from '../../src/config/theme';
import { createSource } from '../fakes/feeds';
import { CATALOG_URL, createManifest, HIGHER_MANIFEST } from '../fakes/manifests';
import { installFakeClock, shiftClock } from '../support/fakeClock';
import {
  addCustomSource,
  createFakePhone,
  getShownSourceNames,
  launchApp,
  openTab,
  performAction,
  pressByRole,
  pressButton,
  relaunchApp,
  typeText,
} from '../support/launchApp';

installFakeClock();

const getShownFavorites = () => getShownSourceNames(screen.getByTestId('favorite-list'));

async function addFavorites(names) {
  for (const name of names) await pressButton(`${name}: favorilere ekle`);
}

test('acceptance 5: a dragged favorite keeps its position after a relaunch', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await openTab('Gazeteler');
  await addFavorites(['Alfa', 'Beta', 'Delta']);
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;

  await performAction(() => onDragEnd({ data: [data[2], data[0], data[1]], from: 2, to: 0 }));
  await relaunchApp(phone);
  await openTab('Gazeteler');

  expect(getShownFavorites()).toEqual(['Delta', 'Alfa', 'Beta']);
});

test("acceptance 6: a catalog update adds its source and keeps the reader's setup", async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await openTab('Gazeteler');
  await addFavorites(['Beta']);
  await addCustomSource('Yerel Haber', 'yerel.example');
  phone.internet.setRoute(CATALOG_URL, { body: JSON.stringify(HIGHER_MANIFEST) });
  shiftClock(DAY_MS + 1);

  await relaunchApp(phone);
  await openTab('Gazeteler');

  expect(getShownFavorites()).toEqual(['Beta']);
  expect(getShownSourceNames()).toEqual(expect.arrayContaining(['Yeni Gazete', 'Yerel Haber']));
});

test('acceptance 7: "ftp://x" blocks saving with a URL error', async () => {
  const stores = await launchApp(createFakePhone());
  await openTab('Gazeteler');

  await addCustomSource('Yerel Haber', 'ftp://x');

  expect(screen.getByText('Adres http:// veya https:// ile başlamalı')).toBeOnTheScreen();
  expect(stores.state.userData.getState().customSources).toEqual([]);
});

test('acceptance 8: "spor" under the Spor chip lists only sports sources, in any letter case', async () => {
  const manifest = createManifest(1, [
    createSource('a', { name: 'SPOR ARENA', category: 'spor' }),
    createSource('b', { name: 'Fotospor', category: 'spor' }),
    createSource('c', { name: 'Fanatik', category: 'spor' }),
    createSource('d', { name: 'Spor Ekonomisi', category: 'ekonomi' }),
  ]);
  await launchApp(createFakePhone(manifest));
  await openTab('Gazeteler');

  await pressByRole('radio', 'Spor');
  await typeText('Gazete ara', 'spor');

  expect(getShownSourceNames()).toEqual(['SPOR ARENA', 'Fotospor']);
});

test('acceptance 11: a backup restores favorites, their order, the custom source and the theme', async () => {
  const oldPhone = createFakePhone();
  await launchApp(oldPhone);
  await openTab('Gazeteler');
  await addCustomSource('Yerel Haber', 'yerel.example');
  await addFavorites(['Delta', 'Yerel Haber', 'Alfa']);
  await openTab('Ayarlar');
  await pressByRole('radio', 'Koyu');
  await pressButton(/^Yedekle/);
  const newPhone = createFakePhone();
  newPhone.setPickedFile(oldPhone.services.backupFiles.shareFile.mock.calls[0][1]);

  await relaunchApp(newPhone);
  await openTab('Ayarlar');
  await pressButton('Yedekten geri yükle');
  await pressButton('Mevcut ayarların yerine koy');

  expect(screen.getByRole('radio', { name: 'Koyu' })).toBeChecked();
  await openTab('Gazeteler');
  expect(getShownFavorites()).toEqual(['Delta', 'Yerel Haber', 'Alfa']);
});

test('acceptance 12: choosing Koyu turns the app dark at once on a light phone', async () => {
  const phone = createFakePhone();
  await launchApp(phone);
  await openTab('Ayarlar');
  expect(screen.getByText('Yazı boyutu')).toHaveStyle({ color: PALETTES.light.foreground });

  await pressByRole('radio', 'Koyu');

  expect(screen.getByText('Yazı boyutu')).toHaveStyle({ color: PALETTES.dark.foreground });
  expect(screen.getByTestId('theme-root')).toHaveStyle({ backgroundColor: PALETTES.dark.background });
  expect(phone.services.setNativeTheme).toHaveBeenLastCalledWith('dark');
});
