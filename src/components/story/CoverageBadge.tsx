import { Pressable } from 'react-native';
import { formatCoverage } from '../../config/strings/labels';
import { ListText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LayersIcon } from '../ui/icons';

export function CoverageBadge({ publisherCount, onPress }: { publisherCount: number; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      hitSlop={10}
      onPress={onPress}
      className="flex-row items-center gap-1.5 self-start rounded-full bg-accent-muted px-2.5 py-1 active:opacity-60"
    >
      <Icon icon={LayersIcon} size={13} tone="accent" />
      <ListText variant="metadataBold" tone="accent">
        {formatCoverage(publisherCount)}
      </ListText>
    </Pressable>
  );
}
