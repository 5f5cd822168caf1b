import { clsx } from 'clsx';
import { type ReactNode, type Ref, startTransition, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FONTS } from '../../config/theme';
import { useActiveColorScheme, usePalette } from '../../hooks/useTheme';
import { AppText, MAX_FONT_SIZE_MULTIPLIER } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { CircleAlertIcon, CircleCheckIcon, SearchIcon, XIcon } from './icons';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({ hasError, leading, trailing, onBlur, ...inputProps }: InputBoxProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-2xl border bg-card pl-3.5',
        hasError ? 'border-danger' : validBorderClass,
      )}
    >
      {leading}
      <TextInput
        autoCorrect={false}
        keyboardAppearance={useActiveColorScheme()}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        placeholderTextColor={palette['muted-foreground']}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          paddingRight: 12,
          outlineWidth: 0,
          outlineStyle: 'solid',
          color: palette.foreground,
          fontFamily: FONTS.regular,
          fontSize: 16,
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export function FieldLabel({ label, note }: { label: string; note?: string }) {
  return (
    <AppText variant="label" className="mb-1.5 px-1">
      {label}
      {note && <AppText variant="secondary" tone="muted-foreground">{` (${note})`}</AppText>}
    </AppText>
  );
}

export function FieldMessage({ tone, message }: { tone: 'danger' | 'success'; message: string }) {
  return (
    <View role="alert" className="shrink flex-row items-center gap-1.5 px-1">
      <Icon icon={tone === 'danger' ? CircleAlertIcon : CircleCheckIcon} size={15} tone={tone} />
      <AppText variant={tone === 'danger' ? 'secondary' : 'label'} tone={tone} className="shrink">
        {message}
      </AppText>
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  note?: string;
  error?: string;
}

export function TextField({ label, note, error, ...inputProps }: TextFieldProps) {
  return (
    <View>
      <FieldLabel label={label} note={note} />
      <View className="gap-1.5">
        <InputBox aria-label={label} hasError={error !== undefined} {...inputProps} />
        {error && <FieldMessage tone="danger" message={error} />}
      </View>
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

/** The field holds its own text and reports it in a transition, so typing never waits for the results. */
export function SearchField({ label, onChange, autoFocus }: SearchFieldProps) {
  const [value, setValue] = useState('');

  function changeValue(newValue: string): void {
    setValue(newValue);
    startTransition(() => onChange(newValue));
  }
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={changeValue}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon icon={SearchIcon} tone="muted-foreground" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={XIcon}
            label="Aramayı temizle"
            variant="plain"
            tone="muted-foreground"
            onPress={() => changeValue('')}
          />
        )
      }
    />
  );
}
