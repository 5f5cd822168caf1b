import { useNavigation } from '@react-navigation/native';
import { useActions } from '../../hooks/useAppContext';
import { useSheet } from '../../hooks/useSheet';
import { useIsSourceHidden } from '../../hooks/useSources';
import { hasFeed, isCustomSourceId, type Source } from '../../types/source';
import { Group } from '../ui/Group';
import { EyeOffIcon, PencilIcon, TrashIcon } from '../ui/icons';
import { MenuRow, SwitchRow } from '../ui/MenuRow';
import { SheetButtons } from '../ui/SheetButtons';

export function SourceOptions({ source }: { source: Source }) {
  const navigation = useNavigation();
  const { toggleSourceHidden, deleteCustomSource } = useActions();
  const { openSheet } = useSheet();
  const isHidden = useIsSourceHidden(source.id);
  const isCustom = isCustomSourceId(source.id);

  function deleteSource(): void {
    navigation.goBack();
    deleteCustomSource(source.id);
  }

  function confirmDeletion(): void {
    openSheet({
      title: `${source.name} silinsin mi?`,
      subtitle: 'Gazete ve başlıkları listenizden kaldırılır. Kaydettiğiniz haberler silinmez.',
      content: <SheetButtons buttons={[{ label: 'Sil', variant: 'danger', onPress: deleteSource }]} />,
    });
  }

  if (!isCustom && !hasFeed(source)) return null;
  return (
    <Group>
      {hasFeed(source) && (
        <SwitchRow
          icon={EyeOffIcon}
          tone="violet"
          title="Akışta gizle"
          value={isHidden}
          onChange={() => toggleSourceHidden(source.id)}
        />
      )}
      {isCustom && (
        <MenuRow
          icon={PencilIcon}
          title="Düzenle"
          onPress={() => navigation.navigate('SourceForm', { sourceId: source.id })}
        />
      )}
      {isCustom && (
        <MenuRow icon={TrashIcon} tone="danger" title="Gazeteyi sil" accessory={null} onPress={confirmDeletion} />
      )}
    </Group>
  );
}
