import { useNavigation } from '@react-navigation/native';
import { FeedList } from '../components/feed/FeedList';
import { FeedStatusLine } from '../components/feed/FeedStatusLine';
import { IconButton } from '../components/ui/IconButton';
import { BookmarkIcon, SearchIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/ScreenHeaders';

export function BreakingFeedScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Son" accentTitle="Dakika" subtitle={<FeedStatusLine />}>
        <IconButton icon={SearchIcon} label="Başlıklarda ara" onPress={() => navigation.navigate('HeadlineSearch')} />
        <IconButton icon={BookmarkIcon} label="Kaydedilenler" onPress={() => navigation.navigate('Bookmarks')} />
      </TabHeader>
      <FeedList />
    </Screen>
  );
}
