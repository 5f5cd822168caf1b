import type { WidgetHost } from '../../src/types/services';

/** For the browser and Node, which have no home screen. */
export const emptyWidgetHost: WidgetHost = {
  listThumbnails: () => [],
  saveThumbnail: async () => {},
  deleteThumbnail: () => {},
  showSnapshot: async () => {},
};
