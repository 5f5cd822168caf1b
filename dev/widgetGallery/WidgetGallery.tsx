import { DAY_MS } from '../../src/config/limits';
import type { WidgetSnapshot } from '../../src/types/widget';
import { renderNewsWidget } from '../../src/widget/renderNewsWidget';
import { getBrowserMockOrigin } from '../browserMockOrigin';
import { toMockUrl } from '../mockRouting';
import topics from '../mockServer/topics.json';
import { WidgetTreeView } from './WidgetTreeView';

const WIDGET_SIZES = [
  { widgetName: 'SmallNewsWidget', width: 170, height: 172 },
  { widgetName: 'MediumNewsWidget', width: 364, height: 172 },
  { widgetName: 'LargeNewsWidget', width: 364, height: 382 },
];

/** The previews ship in the app, so they attribute no invented headline to a real paper. */
const SOURCE_NAMES = { gundem: 'Gündem', spor: 'Spor', ekonomi: 'Ekonomi', teknoloji: 'Teknoloji' } as Record<
  string,
  string
>;

const currentSnapshot: WidgetSnapshot = {
  writtenAt: new Date().setHours(9, 41),
  items: topics.slice(0, 8).map(({ titles, imageName, category }) => ({
    id: imageName,
    title: titles[0] ?? '',
    sourceName: SOURCE_NAMES[category] ?? '',
    imageUrl: null,
    thumbnailFileName: `${imageName}-0.jpg`,
    publishedAt: 0,
  })),
};

const SNAPSHOTS: Record<string, WidgetSnapshot | null> = {
  current: currentSnapshot,
  staleWithoutPhotos: {
    writtenAt: currentSnapshot.writtenAt - 2 * DAY_MS,
    items: currentSnapshot.items.slice(0, 5).map((item) => ({ ...item, thumbnailFileName: null })),
  },
  empty: null,
};

const getThumbnailUri = (fileName: string) =>
  toMockUrl(getBrowserMockOrigin(), 'image', `https://gazete.example/foto/960x540/${fileName}`);

/** Draws the Android widgets' real element trees in every size, state and theme. */
export function WidgetGallery() {
  return (
    <div
      id="gallery"
      style={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: 24,
        padding: 24,
        overflow: 'auto',
        background: 'linear-gradient(135deg, #5272b4, #c487a8)',
      }}
    >
      {Object.entries(SNAPSHOTS).flatMap(([stateName, snapshot]) =>
        (['light', 'dark'] as const).map((scheme) => (
          <div key={`${stateName}-${scheme}`} style={{ display: 'grid', gap: 14 }}>
            {WIDGET_SIZES.map(({ widgetName, width, height }) => (
              <div key={widgetName} id={`${widgetName}-${stateName}-${scheme}`} style={{ width, height }}>
                <WidgetTreeView tree={renderNewsWidget({ widgetName, height }, snapshot, getThumbnailUri)[scheme]} />
              </div>
            ))}
          </div>
        )),
      )}
    </div>
  );
}
