import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { CARD_CLASS } from './HeadlineCard';

const PULSE_DURATION_MS = 800;
const SKELETON_CARD_CLASS = `${CARD_CLASS} border-border bg-card`;

function TextLines() {
  return (
    <>
      <View className="h-4 rounded-full bg-muted" />
      <View className="mt-2 h-4 w-2/3 rounded-full bg-muted" />
      <View className="mt-7 h-3.5 w-2/5 rounded-full bg-muted" />
    </>
  );
}

export function FeedSkeleton({ hasFeaturedCard = false }: { hasFeaturedCard?: boolean }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  return (
    <Animated.View accessible tabIndex={0} role="progressbar" aria-label="Haberler yükleniyor" style={pulseStyle}>
      {hasFeaturedCard && (
        <View className={SKELETON_CARD_CLASS}>
          <View className="aspect-[2/1] w-full bg-muted" />
          <View className="p-3.5">
            <TextLines />
          </View>
        </View>
      )}
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className={`${SKELETON_CARD_CLASS} flex-row gap-3 p-3.5`}>
          <View className="flex-1">
            <TextLines />
          </View>
          <View className="h-[88px] w-[88px] rounded-thumbnail bg-muted" />
        </View>
      ))}
    </Animated.View>
  );
}
