import { createContext, useContext } from 'react';
import type { TextScale } from '../types/userData';

/** The settings and device state that shape every row. They share a context, so that no row subscribes to them. */
export interface Display {
  textScale: TextScale;
  canLoadPhotos: boolean;
  isSplitView: boolean;
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('DisplayContext has no provider');
  return display;
}
