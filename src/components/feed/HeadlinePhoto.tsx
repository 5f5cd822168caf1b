import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../hooks/useAppContext';
import { Icon } from '../ui/Icon';
import { NewspaperIcon } from '../ui/icons';

const FADE_DURATION_MS = 160;
/** A narrower photo would be visibly blurry at the width of a card. */
const MIN_COVER_WIDTH = 320;

/** FlashList recycles rows, so each state holds the URL that it describes. */
function usePhoto(imageUrl: string | null) {
  const { resolveImageUrl } = useServices();
  const isMotionReduced = useReducedMotion();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (imageUrl === null || imageUrl === failedUrl) return null;
  return {
    accessibilityLabel: '',
    source: resolveImageUrl(imageUrl),
    recyclingKey: imageUrl,
    cachePolicy: 'memory-disk',
    transition: isMotionReduced ? 0 : FADE_DURATION_MS,
    onError: () => setFailedUrl(imageUrl),
  } as const;
}

function PhotoPlaceholder({ size }: { size: number }) {
  return (
    <View testID="photo-placeholder" className="opacity-60">
      <Icon icon={NewspaperIcon} size={size} tone="muted-foreground" />
    </View>
  );
}

export function Thumbnail({ imageUrl }: { imageUrl: string | null }) {
  const photo = usePhoto(imageUrl);
  return (
    <View className="h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-thumbnail bg-muted">
      {photo ? (
        <Image testID="headline-photo" {...photo} style={StyleSheet.absoluteFill} />
      ) : (
        <PhotoPlaceholder size={28} />
      )}
    </View>
  );
}

/** The photo across the top of a card. A small one stays near its own size, over a blurred copy. */
export function CoverPhoto({ imageUrl }: { imageUrl: string }) {
  const photo = usePhoto(imageUrl);
  const [smallUrl, setSmallUrl] = useState<string | null>(null);
  const isSmall = smallUrl === imageUrl;

  return (
    <View className="aspect-[2/1] w-full items-center justify-center overflow-hidden bg-muted">
      {photo ? (
        <Image
          testID="headline-photo"
          {...photo}
          priority="high"
          blurRadius={isSmall ? 24 : 0}
          onLoad={({ source }) => setSmallUrl(source.width < MIN_COVER_WIDTH ? imageUrl : null)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PhotoPlaceholder size={40} />
      )}
      {photo && isSmall && <Image {...photo} style={{ width: 176, height: 99, borderRadius: 14 }} />}
    </View>
  );
}
