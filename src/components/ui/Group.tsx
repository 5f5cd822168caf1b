import { clsx } from 'clsx';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from './SectionLabel';

/** A bordered card with a line between its children. */
export function Group({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View className="mb-2.5">
      {label && <SectionLabel>{label}</SectionLabel>}
      <View className="overflow-hidden rounded-card border border-border bg-card">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list that looks like a Group. */
export function GroupRow({ isFirst, isLast, children }: GroupPosition & { children: ReactNode }) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-t border-border bg-card',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}
