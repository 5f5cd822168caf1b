import { HeadlineCard } from '../components/feed/HeadlineCard';
import { AppList } from '../components/ui/AppList';
import { BookmarkIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeaders';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatusView } from '../components/ui/StatusView';
import { useUserData } from '../hooks/useAppContext';

export function BookmarksScreen() {
  const bookmarks = useUserData((userData) => userData.bookmarks);
  return (
    <Screen>
      <StackHeader title="Kaydedilenler" />
      {bookmarks.length === 0 ? (
        <StatusView
          icon={BookmarkIcon}
          title="Kaydedilen haber yok"
          description="Bir başlığa basılı tutun veya haberin üstündeki yer imi simgesine dokunun."
        />
      ) : (
        <AppList
          testID="bookmark-list"
          data={bookmarks}
          keyExtractor={({ link }) => link}
          renderItem={({ item }) => <HeadlineCard item={item} />}
          ListHeaderComponent={<SectionLabel>{`${bookmarks.length} HABER`}</SectionLabel>}
        />
      )}
    </Screen>
  );
}
