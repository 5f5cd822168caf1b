import { type TouchEvent, useRef, type WheelEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const PULL_DISTANCE = 70;
const WHEEL_DISTANCE = 300;

/** Pull to refresh for the browser: a touch pull, or scrolling up at the top. react-native-web passes the list as `children`. */
export function BrowserRefreshControl({ refreshing, onRefresh, tintColor, children }: RefreshControlProps) {
  const pullStartY = useRef<number | null>(null);
  const wheelDistance = useRef(0);
  const isAtTop = ({ currentTarget }: TouchEvent | WheelEvent) => currentTarget.lastElementChild?.scrollTop === 0;

  function handleTouchEnd({ changedTouches }: TouchEvent): void {
    const endY = changedTouches[0]?.clientY ?? 0;
    if (pullStartY.current !== null && endY - pullStartY.current > PULL_DISTANCE) onRefresh?.();
  }

  function handleWheel(event: WheelEvent): void {
    wheelDistance.current = isAtTop(event) && event.deltaY < 0 ? wheelDistance.current - event.deltaY : 0;
    if (wheelDistance.current < WHEEL_DISTANCE || refreshing) return;
    wheelDistance.current = 0;
    onRefresh?.();
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
      onTouchStart={(event) => (pullStartY.current = isAtTop(event) ? (event.touches[0]?.clientY ?? null) : null)}
      onTouchEnd={handleTouchEnd}
      onWheel={handleWheel}
    >
      {refreshing && <ActivityIndicator aria-label="Yenileniyor" color={tintColor} style={{ height: 48 }} />}
      {children}
    </div>
  );
}
