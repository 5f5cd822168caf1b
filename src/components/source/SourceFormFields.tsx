import { type Control, Controller, useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import {
  normalizeTypedUrl,
  type SourceFormValues,
  validateName,
  validateRssUrl,
  validateUrl,
} from '../../domain/sourceForm';
import { useFeedTest } from '../../hooks/useFeedTest';
import type { Source } from '../../types/source';
import { Button } from '../ui/Button';
import { CategoryPicker } from '../ui/CategoryChips';
import { RssIcon } from '../ui/icons';
import { FieldLabel, FieldMessage, TextField, type TextFieldProps } from '../ui/TextField';

const URL_INPUT_PROPS = { inputMode: 'url', autoCapitalize: 'none' } as const;

interface FormFieldProps extends TextFieldProps {
  control: Control<SourceFormValues>;
  name: 'name' | 'homepageUrl' | 'rssUrl';
  validate: (value: string) => string | undefined;
  onEdit?: () => void;
}

function FormField({ control, name, validate, onEdit, ...fieldProps }: FormFieldProps) {
  const { field, fieldState } = useController({ control, name, rules: { validate, onChange: onEdit } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

interface SourceFormFieldsProps {
  form: UseFormReturn<SourceFormValues>;
  /** Every source except the one being edited. */
  otherSources: Source[];
}

export function SourceFormFields({ form, otherSources }: SourceFormFieldsProps) {
  const { control, getValues, setValue, setFocus, trigger } = form;
  const { result, startTest, clearTest } = useFeedTest((rssUrl) =>
    setValue('rssUrl', rssUrl, { shouldDirty: true, shouldValidate: true }),
  );

  /** With the RSS field empty, the feed is looked up on the homepage. */
  async function testTypedFeed(): Promise<void> {
    const fieldName = getValues('rssUrl').trim() === '' ? 'homepageUrl' : 'rssUrl';
    await trigger(fieldName);
    const url = normalizeTypedUrl(getValues(fieldName));
    if (url !== null) await startTest(fieldName === 'rssUrl' ? { rssUrl: url } : { homepageUrl: url });
  }

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="name"
        validate={validateName}
        label="Gazete adı"
        placeholder="Örneğin Yerel Haber"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('homepageUrl')}
      />
      <FormField
        control={control}
        name="homepageUrl"
        validate={validateUrl}
        onEdit={clearTest}
        label="Web adresi"
        placeholder="https://"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('rssUrl')}
        {...URL_INPUT_PROPS}
      />
      <View className="gap-2.5">
        <FormField
          control={control}
          name="rssUrl"
          validate={(value) => validateRssUrl(value, otherSources)}
          onEdit={clearTest}
          label="RSS adresi"
          note="isteğe bağlı"
          placeholder="“Akışı dene” sizin için arar"
          enterKeyHint="done"
          {...URL_INPUT_PROPS}
        />
        <View className="flex-row items-center gap-2">
          <Button
            icon={RssIcon}
            label="Akışı dene"
            variant="tinted"
            isCompact
            isBusy={result?.status === 'running'}
            onPress={testTypedFeed}
          />
          {result && result.status !== 'running' && (
            <FieldMessage tone={result.status === 'succeeded' ? 'success' : 'danger'} message={result.message} />
          )}
        </View>
      </View>
      <View>
        <FieldLabel label="Kategori" />
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
        />
      </View>
    </View>
  );
}
