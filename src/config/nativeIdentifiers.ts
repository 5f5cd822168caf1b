// Installed widgets refer to these values, so none may change after a release.
// targets/widget/Snapshot.swift repeats those that iOS needs.

export const APP_SCHEME = 'app';
export const APP_GROUP = 'group.yaziyor.widget';
export const WIDGET_KIND = 'BreakingNewsWidget';
export const WIDGET_SNAPSHOT_KEY = 'widgetSnapshot';
export const THUMBNAIL_DIRECTORY_NAME = 'widget-thumbnails';

/** Each name becomes a Java class. */
export const ANDROID_WIDGET_NAMES = ['SmallNewsWidget', 'MediumNewsWidget', 'LargeNewsWidget'] as const;
export type AndroidWidgetName = (typeof ANDROID_WIDGET_NAMES)[number];
