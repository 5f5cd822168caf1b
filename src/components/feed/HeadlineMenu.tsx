import { useActions, useServices } from '../../hooks/useAppContext';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useIsBookmarked } from '../../hooks/useHeadlines';
import { useSheet } from '../../hooks/useSheet';
import type { Headline } from '../../types/feed';
import { Group } from '../ui/Group';
import { BookmarkIcon, NewspaperIcon, ShareIcon } from '../ui/icons';
import { MenuRow } from '../ui/MenuRow';

interface HeadlineMenuProps {
  headline: Headline;
  /** Absent when the source no longer exists. */
  onOpenSource?: () => void;
}

export function HeadlineMenu({ headline, onOpenSource }: HeadlineMenuProps) {
  const { shareLink } = useServices();
  const { toggleBookmark } = useActions();
  const { closeSheet } = useSheet();
  const runExternalAction = useExternalAction();
  const isBookmarked = useIsBookmarked(headline);

  const options = [
    {
      icon: BookmarkIcon,
      title: isBookmarked ? 'Kaydedilenlerden çıkar' : 'Kaydet',
      run: () => toggleBookmark(headline),
    },
    { icon: ShareIcon, title: 'Paylaş', run: () => runExternalAction(() => shareLink(headline.title, headline.link)) },
    ...(onOpenSource ? [{ icon: NewspaperIcon, title: 'Gazeteye git', run: onOpenSource }] : []),
  ];

  return (
    <Group>
      {options.map(({ icon, title, run }) => (
        <MenuRow
          key={title}
          icon={icon}
          title={title}
          accessory={null}
          onPress={() => {
            closeSheet();
            void run();
          }}
        />
      ))}
    </Group>
  );
}
