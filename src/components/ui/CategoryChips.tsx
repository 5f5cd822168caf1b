import { clsx } from 'clsx';
import { startTransition, useOptimistic } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { CATEGORY_LABELS } from '../../config/strings/labels';
import { CATEGORIES, type Category } from '../../types/source';
import { AppText } from './AppText';

function Chip({ label, isSelected, onPress }: { label: string; isSelected: boolean; onPress: () => void }) {
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress} className="py-1 active:opacity-70">
      <View
        className={clsx(
          'min-h-9 justify-center rounded-full border px-2.5',
          isSelected ? 'border-accent bg-accent' : 'border-border bg-card',
        )}
      >
        <AppText variant="chip" tone={isSelected ? 'accent-foreground' : 'muted-foreground'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

interface CategoryChipsProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

function CategoryOptions({ value, onChange }: CategoryChipsProps) {
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={CATEGORY_LABELS[category]}
      isSelected={value === category}
      onPress={() => onChange(category)}
    />
  ));
}

export function CategoryPicker(props: CategoryChipsProps) {
  return (
    <View role="radiogroup" aria-label="Kategori" className="flex-row flex-wrap gap-x-1.5">
      <CategoryOptions {...props} />
    </View>
  );
}

/** A null value means every category. The chip changes at once, and the list follows in a transition. */
export function CategoryFilter({
  value,
  onChange,
}: {
  value: Category | null;
  onChange: (value: Category | null) => void;
}) {
  const [shownValue, setShownValue] = useOptimistic(value);

  function selectCategory(category: Category | null): void {
    startTransition(() => {
      setShownValue(category);
      onChange(category);
    });
  }
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label="Kategori" className="flex-row gap-1.5 px-4 pb-1.5">
          <Chip label="Tümü" isSelected={shownValue === null} onPress={() => selectCategory(null)} />
          <CategoryOptions value={shownValue} onChange={selectCategory} />
        </View>
      </ScrollView>
    </View>
  );
}
