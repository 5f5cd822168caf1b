import { createContext, type ReactNode, useContext } from 'react';

export interface Sheet {
  title: string;
  subtitle?: string;
  content: ReactNode;
}

export interface SheetControls {
  openSheet(sheet: Sheet): void;
  closeSheet(): void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = useContext(SheetContext);
  if (!controls) throw new Error('SheetContext has no provider');
  return controls;
}
