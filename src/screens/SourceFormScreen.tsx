import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SourceFormFields } from '../components/source/SourceFormFields';
import { Button } from '../components/ui/Button';
import { Screen, useContentPadding } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeaders';
import { SheetButtons } from '../components/ui/SheetButtons';
import { type SourceFormValues, toSourceFields } from '../domain/sourceForm';
import { useActions } from '../hooks/useAppContext';
import { useSheet } from '../hooks/useSheet';
import { useListedSources, useSource } from '../hooks/useSources';
import type { StackScreenProps } from '../types/navigation';

export function SourceFormScreen({ navigation, route }: StackScreenProps<'SourceForm'>) {
  const { addCustomSource, editCustomSource } = useActions();
  const { openSheet } = useSheet();
  const contentPadding = useContentPadding();
  const source = useSource(route.params.sourceId);
  const otherSources = useListedSources().filter((other) => other !== source);
  const form = useForm<SourceFormValues>({
    defaultValues: {
      name: source?.name ?? route.params.initialName ?? '',
      homepageUrl: source?.homepageUrl ?? '',
      rssUrl: source?.rssUrl ?? '',
      category: source?.category ?? 'gundem',
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
    const discardButton = {
      label: 'Kaydetmeden çık',
      variant: 'danger',
      onPress: () => navigation.dispatch(data.action),
    } as const;
    openSheet({
      title: 'Değişiklikler kaydedilmedi',
      subtitle: 'Şimdi çıkarsanız yazdıklarınız silinir.',
      content: <SheetButtons buttons={[discardButton]} closeLabel="Düzenlemeye devam et" />,
    });
  });

  useEffect(() => {
    if (isSubmitSuccessful) navigation.popTo('Tabs', { screen: 'SourceList' });
  }, [isSubmitSuccessful, navigation]);

  function saveSource(values: SourceFormValues): void {
    if (source) editCustomSource(source.id, toSourceFields(values));
    else addCustomSource(toSourceFields(values));
  }

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms use padding.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>
        <StackHeader isModal title={source ? 'Gazeteyi düzenle' : 'Gazete ekle'} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentPadding, { flexGrow: 1, paddingTop: 8 }]}
        >
          <SourceFormFields form={form} otherSources={otherSources} />
          <View className="grow justify-end pt-6">
            <Button
              label="Kaydet"
              isBusy={isSubmitting || isSubmitSuccessful}
              onPress={form.handleSubmit(saveSource)}
            />
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
