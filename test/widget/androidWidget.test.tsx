import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { DAY_MS } from '../../src/config/limits';
import { PALETTES } from '../../src/config/theme';
import { createAppStores } from '../../src/store/createAppStores';
import { renderNewsWidget } from '../../src/widget/renderNewsWidget';
import { createWidgetTaskHandler } from '../../src/widget/widgetTaskHandler';
import { createFakeDevice } from '../fakes/fakeDevice';
import { NOW } from '../fakes/feeds';
import { advanceTime, installFakeClock, shiftClock } from '../support/fakeClock';
import { launchStores } from '../support/launchStores';
import { flattenWidgetTree, getHeadlineLinks } from '../support/widgetTree';

installFakeClock();

const getThumbnailUri = (fileName) => `file:///thumbnails/${fileName}`;
const getTexts = (tree) => flattenWidgetTree(tree).flatMap(({ props }) => props.text ?? []);

function createSnapshot(itemCount, fields = {}) {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `id${index}`,
    title: `Başlık ${index}`,
    sourceName: 'Alfa',
    thumbnailFileName: `${index}.jpg`,
    ...fields,
  }));
  return { items, writtenAt: NOW };
}

function buildTree(snapshot, widgetName = 'MediumNewsWidget', height = 170, scheme = 'light') {
  return buildWidgetTree(renderNewsWidget({ widgetName, height }, snapshot, getThumbnailUri)[scheme]);
}

test.each([
  ['SmallNewsWidget', 110, 2],
  ['MediumNewsWidget', 170, 4],
  ['LargeNewsWidget', 380, 8],
  ['LargeNewsWidget', 250, 6],
  ['SmallNewsWidget', 0, 1],
])('%s at a height of %i dp links %i headlines', (widgetName, height, expectedCount) => {
  const links = getHeadlineLinks(buildTree(createSnapshot(8), widgetName, height));

  expect(links).toEqual(Array.from({ length: expectedCount }, (_, index) => `app://article?id=id${index}`));
});

test('draws a snapshot with fewer items than rows', () => {
  expect(getHeadlineLinks(buildTree(createSnapshot(1), 'LargeNewsWidget', 380))).toHaveLength(1);
});

test('asks to open the app when there is no snapshot', () => {
  expect(getTexts(buildTree(null))).toEqual(['Uygulamayı açın']);
});

test("shows today's snapshot with its clock time", () => {
  expect(getTexts(buildTree(createSnapshot(1)))).toContain('12:00');
});

test('adds the day to a stale snapshot', () => {
  shiftClock(2 * DAY_MS);

  expect(getTexts(buildTree(createSnapshot(1)))).toContain('10 Oca 12:00');
});

test('draws a photo from its local file', () => {
  const image = flattenWidgetTree(buildTree(createSnapshot(1))).find(({ type }) => type === 'ImageWidget');

  expect(image.props.image.uri).toBe('file:///thumbnails/0.jpg');
});

test('draws a placeholder for a missing photo', () => {
  const types = flattenWidgetTree(buildTree(createSnapshot(1, { thumbnailFileName: null }))).map(({ type }) => type);

  expect(types).toContain('SvgWidget');
});

test('has a dark variant', () => {
  expect(buildTree(createSnapshot(1), 'SmallNewsWidget', 170, 'dark').props.backgroundColor).toBe(PALETTES.dark.card);
});

test('the handler draws the stored snapshot before any response arrives', async () => {
  const device = createFakeDevice();
  await launchStores(device);
  shiftClock(DAY_MS);
  device.internet.setFeed('alfa', [], { isStalled: true });
  const renderWidget = jest.fn();
  const handleTask = createWidgetTaskHandler(createAppStores(device.services), getThumbnailUri);

  handleTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: { widgetName: 'SmallNewsWidget', height: 170 },
    renderWidget,
  });
  await advanceTime();

  expect(getTexts(buildWidgetTree(renderWidget.mock.calls[0][0].light))).toContain('Alfa 1');
});
