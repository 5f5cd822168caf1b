import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const BACKGROUND_CLASSES = { warning: 'bg-warning-muted', danger: 'bg-danger-muted' };

interface BannerProps {
  icon: LucideIcon;
  tone: keyof typeof BACKGROUND_CLASSES;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, tone, title, description, action }: BannerProps) {
  return (
    <View
      role="alert"
      className={clsx('mb-2 flex-row items-center gap-2.5 rounded-thumbnail px-3.5', BACKGROUND_CLASSES[tone])}
    >
      <Icon icon={icon} size={16} tone={tone} />
      <View className="flex-1 py-2.5">
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {description && (
          <AppText variant="secondary" tone={tone}>
            {description}
          </AppText>
        )}
      </View>
      {action && (
        <Pressable role="button" onPress={action.onPress} className="min-h-11 justify-center active:opacity-60">
          <AppText variant="label" tone={tone} className="underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
