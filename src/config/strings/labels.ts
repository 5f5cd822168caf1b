import type { Category } from '../../types/source';
import type { SortMode, TextScale, ThemePreference } from '../../types/userData';

export const CATEGORY_LABELS: Record<Category, string> = {
  gundem: 'Gündem',
  spor: 'Spor',
  ekonomi: 'Ekonomi',
  teknoloji: 'Teknoloji',
};

export const SORT_MODE_LABELS: Record<SortMode, string> = { custom: 'Özel', az: 'A–Z', mostRead: 'En çok okunan' };

export const THEME_LABELS: Record<ThemePreference, string> = { system: 'Sistem', light: 'Açık', dark: 'Koyu' };

export const TEXT_SCALE_LABELS: Record<TextScale, string> = {
  0.9: 'Küçük',
  1: 'Normal',
  1.15: 'Büyük',
  1.3: 'Çok büyük',
};

export function formatCoverage(publisherCount: number): string {
  return `${publisherCount} gazete yazıyor`;
}
