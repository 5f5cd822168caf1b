import Slider from '@react-native-community/slider';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { TEXT_SCALE_LABELS, THEME_LABELS } from '../../config/strings/labels';
import { useActions, useSetting } from '../../hooks/useAppContext';
import { usePalette } from '../../hooks/useTheme';
import { TEXT_SCALES, THEME_PREFERENCES } from '../../types/userData';
import { AppText, ListText } from '../ui/AppText';
import { Group } from '../ui/Group';

function ThemePicker() {
  const { updateSettings } = useActions();
  const currentTheme = useSetting('theme');
  return (
    <View role="radiogroup" aria-label="Tema" className="flex-row rounded-thumbnail bg-muted">
      {THEME_PREFERENCES.map((theme) => (
        <Pressable
          key={theme}
          role="radio"
          aria-checked={theme === currentTheme}
          onPress={() => updateSettings({ theme })}
          className="min-h-11 flex-1 p-[3px] active:opacity-70"
        >
          <View
            className={clsx('flex-1 items-center justify-center rounded-[11px]', theme === currentTheme && 'bg-card')}
          >
            <AppText variant="label" tone={theme === currentTheme ? 'accent' : 'muted-foreground'}>
              {THEME_LABELS[theme]}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

function TextScaleSlider() {
  const { updateSettings } = useActions();
  const textScale = useSetting('textScale');
  const palette = usePalette();
  const stepIndex = TEXT_SCALES.indexOf(textScale);

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <AppText variant="rowTitle">Yazı boyutu</AppText>
        <AppText variant="secondary" tone="muted-foreground">
          {TEXT_SCALE_LABELS[textScale]}
        </AppText>
      </View>
      <View className="flex-row items-center gap-3">
        <AppText aria-hidden variant="chip">
          A
        </AppText>
        <Slider
          aria-label="Yazı boyutu"
          aria-valuenow={stepIndex}
          aria-valuetext={TEXT_SCALE_LABELS[textScale]}
          value={stepIndex}
          step={1}
          minimumValue={0}
          maximumValue={TEXT_SCALES.length - 1}
          tapToSeek
          onValueChange={(index) => updateSettings({ textScale: TEXT_SCALES[Math.round(index)] ?? textScale })}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette['switch-track']}
          thumbTintColor={palette.accent}
          style={{ flex: 1, height: 44 }}
        />
        <AppText aria-hidden variant="featured">
          A
        </AppText>
      </View>
      <View className="rounded-thumbnail bg-background p-3">
        <ListText variant="headline">Başlıklar bu boyutta görünür</ListText>
      </View>
    </View>
  );
}

export function AppearanceCard() {
  return (
    <Group label="GÖRÜNÜM">
      <View className="gap-4 p-3.5">
        <ThemePicker />
        <TextScaleSlider />
      </View>
    </Group>
  );
}
