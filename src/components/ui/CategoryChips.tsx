import { clsx } from 'clsx';
import { startTransition, useOptimistic } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { CATEGORY_LABELS } from '../../config/strings/labels';
import { CATEGORIES, type Category } from '../../types/source';
import { AppText } from './AppText';

/** A null option means every category. */
const FILTER_OPTIONS = [null, ...CATEGORIES];

interface ChipProps<Option> {
  option: Option;
  isSelected: boolean;
  onSelect: (option: Option) => void;
}

function Chip<Option extends Category | null>({ option, isSelected, onSelect }: ChipProps<Option>) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      className="py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 justify-center rounded-full border px-2.5',
          isSelected ? 'border-accent bg-accent' : 'border-border bg-card',
        )}
      >
        <AppText variant="chip" tone={isSelected ? 'accent-foreground' : 'muted-foreground'}>
          {option === null ? 'Tümü' : CATEGORY_LABELS[option]}
        </AppText>
      </View>
    </Pressable>
  );
}

export function CategoryPicker({ value, onChange }: { value: Category; onChange: (category: Category) => void }) {
  return (
    <View role="radiogroup" aria-label="Kategori" className="flex-row flex-wrap gap-x-1.5">
      {CATEGORIES.map((category) => (
        <Chip key={category} option={category} isSelected={category === value} onSelect={onChange} />
      ))}
    </View>
  );
}

interface CategoryFilterProps {
  value: Category | null;
  onChange: (value: Category | null) => void;
}

/** The chip changes at once, and the list follows in a transition. */
function FilterChips({ value, onChange }: CategoryFilterProps) {
  const [shownValue, setShownValue] = useOptimistic(value);

  function selectOption(option: Category | null): void {
    startTransition(() => {
      setShownValue(option);
      onChange(option);
    });
  }

  return FILTER_OPTIONS.map((option) => (
    <Chip key={option} option={option} isSelected={option === shownValue} onSelect={selectOption} />
  ));
}

export function CategoryFilter(props: CategoryFilterProps) {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label="Kategori" className="flex-row gap-1.5 px-4 pb-1.5">
          <FilterChips {...props} />
        </View>
      </ScrollView>
    </View>
  );
}
