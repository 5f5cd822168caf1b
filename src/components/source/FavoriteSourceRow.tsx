import { Pressable } from 'react-native';
import { useActions } from '../../hooks/useAppContext';
import type { Source } from '../../types/source';
import { Icon } from '../ui/Icon';
import { GripVerticalIcon } from '../ui/icons';
import { SourceRow } from './SourceRow';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Yukarı taşı' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Aşağı taşı' };

interface FavoriteSourceRowProps {
  source: Source;
  index: number;
  /** The adjacent rows' source ids. Each is undefined at its end of the list. */
  previousId: string | undefined;
  nextId: string | undefined;
  isDragging: boolean;
  onDragStart: () => void;
  onHandlePressChange: (isPressed: boolean) => void;
}

export function FavoriteSourceRow({
  source,
  index,
  previousId,
  nextId,
  isDragging,
  onDragStart,
  onHandlePressChange,
}: FavoriteSourceRowProps) {
  const { setFavoriteOrder } = useActions();

  function swapWithAdjacentRow(actionName: string): void {
    if (actionName === MOVE_UP_ACTION.name && previousId) setFavoriteOrder([source.id, previousId]);
    if (actionName === MOVE_DOWN_ACTION.name && nextId) setFavoriteOrder([nextId, source.id]);
  }

  const dragHandle = (
    <Pressable
      role="button"
      aria-label={`${source.name}: sırayı değiştir`}
      accessibilityHint={`${index + 1}. sırada`}
      accessibilityActions={[MOVE_UP_ACTION, MOVE_DOWN_ACTION]}
      onAccessibilityAction={({ nativeEvent }) => swapWithAdjacentRow(nativeEvent.actionName)}
      onPressIn={() => {
        onHandlePressChange(true);
        onDragStart();
      }}
      onPressOut={() => onHandlePressChange(false)}
      className="h-11 w-11 touch-none items-center justify-center"
    >
      <Icon icon={GripVerticalIcon} tone={isDragging ? 'accent' : 'muted-foreground'} />
    </Pressable>
  );
  return <SourceRow source={source} isFirst={!previousId} isLast={!nextId} dragHandle={dragHandle} />;
}
