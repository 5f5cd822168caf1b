import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CATEGORY_LABELS } from '../../config/strings/labels';
import { useUserData } from '../../hooks/useAppContext';
import { useIsSourceHidden } from '../../hooks/useSources';
import { isCustomSourceId, type Source } from '../../types/source';
import { ListText } from '../ui/AppText';
import { type GroupPosition, GroupRow } from '../ui/Group';
import { FavoriteButton } from './FavoriteButton';
import { SourceLogo } from './SourceLogo';

interface SourceRowProps extends GroupPosition {
  source: Source;
  dragHandle?: ReactNode;
}

export const SourceRow = memo(function SourceRow({ source, isFirst, isLast, dragHandle }: SourceRowProps) {
  const navigation = useNavigation();
  const isHidden = useIsSourceHidden(source.id);
  const shownReadCount = useUserData(({ settings, readCounts }) =>
    settings.sortMode === 'mostRead' ? readCounts[source.id] : 0,
  );
  const details = [
    CATEGORY_LABELS[source.category],
    isCustomSourceId(source.id) && 'Sizin eklediğiniz',
    source.removedFromCatalog && 'Listeden kaldırıldı',
    isHidden && 'Akışta gizli',
    shownReadCount && `${shownReadCount} okuma`,
  ];

  return (
    <GroupRow isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="link"
          onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
          className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2 pl-3.5 active:opacity-60"
        >
          <SourceLogo sourceId={source.id} size={40} />
          <View className="flex-1">
            <ListText testID="source-name" variant="headline" numberOfLines={2}>
              {source.name}
            </ListText>
            <ListText variant="secondary" tone="muted-foreground" numberOfLines={1}>
              {details.filter(Boolean).join(' · ')}
            </ListText>
          </View>
        </Pressable>
        <FavoriteButton source={source} variant="plain" />
        {dragHandle}
      </View>
    </GroupRow>
  );
});
