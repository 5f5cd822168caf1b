import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppState } from '../../hooks/useAppContext';
import { AppText } from './AppText';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;
/** Clears the tab bar and the article toolbar. */
const BOTTOM_OFFSET = 72;

export function Toast() {
  const { notice: noticeStore } = useAppState();
  const notice = useStore(noticeStore, ({ current }) => current);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(
      () => noticeStore.setState({ current: null }),
      notice.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, noticeStore]);

  if (!notice) return null;
  const { message, action } = notice;

  function runAction(): void {
    noticeStore.setState({ current: null });
    action?.run();
  }

  return (
    <View
      role="status"
      className="absolute w-11/12 max-w-[420px] flex-row items-center gap-4 self-center rounded-2xl border border-muted-foreground bg-foreground px-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <AppText variant="label" tone="background" className="flex-1 py-3.5">
        {message}
      </AppText>
      {action && (
        <Pressable role="button" onPress={runAction} className="min-h-11 justify-center active:opacity-60">
          <AppText variant="label" tone="background" className="underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
