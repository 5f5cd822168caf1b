import { MAX_BOOKMARKS } from '../../config/limits';
import { NOTICES } from '../../config/strings/messages';
import type { Headline } from '../../types/feed';
import { uniqueBy } from '../../utils/collections';
import type { AppState } from '../appState';

export function createBookmarkActions({ userData, showNotice }: AppState) {
  function insertBookmark(headline: Headline, index: number): void {
    void userData.update(({ bookmarks }) => ({
      bookmarks: uniqueBy([...bookmarks.slice(0, index), headline, ...bookmarks.slice(index)], ({ link }) => link),
    }));
  }

  function toggleBookmark(headline: Headline): void {
    const { bookmarks } = userData.getState();
    const bookmark = bookmarks.find(({ link }) => link === headline.link);
    if (bookmark) {
      void userData.update(() => ({ bookmarks: bookmarks.filter((other) => other !== bookmark) }));
      showNotice(NOTICES.bookmarkRemoved, {
        label: NOTICES.undo,
        run: () => insertBookmark(bookmark, bookmarks.indexOf(bookmark)),
      });
    } else if (bookmarks.length >= MAX_BOOKMARKS) {
      showNotice(NOTICES.bookmarkLimit);
    } else {
      insertBookmark(headline, 0);
      showNotice(NOTICES.bookmarkAdded);
    }
  }

  return { toggleBookmark };
}
