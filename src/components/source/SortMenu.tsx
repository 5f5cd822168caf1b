import { Pressable, View } from 'react-native';
import { SORT_MODE_LABELS } from '../../config/strings/labels';
import { useActions, useSetting } from '../../hooks/useAppContext';
import { useSheet } from '../../hooks/useSheet';
import { SORT_MODES } from '../../types/userData';
import { AppText } from '../ui/AppText';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';

export function SortMenu() {
  const { updateSettings } = useActions();
  const { closeSheet } = useSheet();
  const currentMode = useSetting('sortMode');

  return (
    <View role="radiogroup" aria-label="Sıralama">
      <Group>
        {SORT_MODES.map((sortMode) => (
          <Pressable
            key={sortMode}
            role="radio"
            aria-checked={sortMode === currentMode}
            onPress={() => {
              closeSheet();
              updateSettings({ sortMode });
            }}
            className="min-h-[54px] flex-row items-center justify-between px-4 active:bg-muted"
          >
            <AppText variant="rowTitle" tone={sortMode === currentMode ? 'accent' : 'foreground'}>
              {SORT_MODE_LABELS[sortMode]}
            </AppText>
            {sortMode === currentMode && <Icon icon={CheckIcon} tone="accent" />}
          </Pressable>
        ))}
      </Group>
    </View>
  );
}
