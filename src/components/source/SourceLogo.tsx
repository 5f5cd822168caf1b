import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS, LOGO_TILE_COLORS } from '../../config/theme';
import { useServices } from '../../hooks/useAppContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useSource } from '../../hooks/useSources';
import { hashToInteger } from '../../utils/hash';
import { toTurkishUpperCase } from '../../utils/turkishText';

interface SourceLogoProps {
  sourceId: string;
  /** Used when the source no longer exists. */
  fallbackName?: string;
  size: number;
}

/** A letter tile, which the source's logo covers once it has loaded. */
export function SourceLogo({ sourceId, fallbackName = '', size }: SourceLogoProps) {
  const { resolveImageUrl } = useServices();
  const source = useSource(sourceId);
  const logoUrl = useDisplay().canLoadPhotos ? source?.logoUrl : null;
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const hasLogo = Boolean(logoUrl) && loadedUrl === logoUrl;
  const [initial = ''] = source?.name ?? fallbackName;
  const backgroundColor = hasLogo ? '#FFFFFF' : LOGO_TILE_COLORS[hashToInteger(sourceId) % LOGO_TILE_COLORS.length];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
    >
      {!hasLogo && (
        <Text allowFontScaling={false} style={{ color: '#FFFFFF', fontFamily: FONTS.bold, fontSize: size * 0.5 }}>
          {toTurkishUpperCase(initial)}
        </Text>
      )}
      {logoUrl && (
        <Image
          source={resolveImageUrl(logoUrl)}
          recyclingKey={logoUrl}
          cachePolicy="memory-disk"
          contentFit="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, { opacity: hasLogo ? 1 : 0 }]}
        />
      )}
    </View>
  );
}
