import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusViewProps {
  icon: LucideIcon;
  title?: string;
  description: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The layout of every empty and error state. */
export function StatusView({ icon, title, description, children }: StatusViewProps) {
  return (
    <View className="grow items-center justify-center px-6 py-12">
      <View className="mb-5 h-[88px] w-[88px] items-center justify-center rounded-[28px] bg-accent-muted">
        <Icon icon={icon} size={36} tone="accent" />
      </View>
      {title && (
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
      )}
      <AppText tone="muted-foreground" className="mt-2 max-w-[320px] text-center">
        {description}
      </AppText>
      {children && <View className="mt-5 gap-2.5">{children}</View>}
    </View>
  );
}
