import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../../hooks/useBackButton';
import type { Sheet } from '../../hooks/useSheet';
import { AppText } from './AppText';

const ENTER_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;

export function BottomSheet({ sheet, onClose }: { sheet: Sheet; onClose: () => void }) {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={sheet.title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 items-center justify-end"
    >
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable role="button" aria-label="Pencereyi kapat" onPress={onClose} className="flex-1 bg-black/50" />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ENTER_DURATION_MS)}
        style={{ width: '100%', maxWidth: 520, maxHeight: '88%' }}
      >
        <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
          <View className="shrink rounded-t-[28px] bg-card" style={{ paddingBottom: insets.bottom + 12 }}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="gap-1 px-5 pb-4">
                <View className="mb-3.5 mt-2.5 h-[5px] w-10 self-center rounded-full bg-switch-track" />
                <AppText role="heading" variant="featured" numberOfLines={3}>
                  {sheet.title}
                </AppText>
                {sheet.subtitle && <AppText tone="muted-foreground">{sheet.subtitle}</AppText>}
              </View>
            </GestureDetector>
            <ScrollView bounces={false} contentContainerStyle={{ paddingHorizontal: 20, gap: 10 }}>
              {sheet.content}
            </ScrollView>
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}
