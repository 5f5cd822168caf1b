export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MEGABYTE = 1024 * 1024;

// Requests
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_CONCURRENT_REQUESTS = 6;
export const MAX_RESPONSE_BYTES = 2 * MEGABYTE;
export const MAX_URL_LENGTH = 2000;

// Feeds
export const MAX_ITEMS_PER_SOURCE = 10;
export const MAX_TITLE_LENGTH = 300;
export const MAX_LISTED_ITEMS_PER_SOURCE = 3;
export const MAX_LISTED_ITEMS = 200;
export const FIRST_SCREEN_ITEM_COUNT = 8;

// Refresh schedule
export const AUTO_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
export const INITIAL_BACKOFF_MS = 15 * MINUTE_MS;
export const MAX_BACKOFF_MS = 6 * HOUR_MS;
/** Some servers answer 304 to any validator, so a feed is downloaded unconditionally after this age. */
export const MAX_VALIDATOR_AGE_MS = 3 * DAY_MS;
export const CATALOG_CHECK_INTERVAL_MS = DAY_MS;

// Widgets
export const WIDGET_UPDATE_INTERVAL_MS = 30 * MINUTE_MS;
export const MAX_WIDGET_ITEMS = 8;
export const MAX_WIDGET_HISTORY_ITEMS = 48;
/** Android ends a widget task after 30 s. Feeds and thumbnails together stay below 20 s. */
export const BACKGROUND_FETCH_TIMEOUT_MS = 12 * SECOND_MS;
export const THUMBNAIL_TIMEOUT_MS = 6 * SECOND_MS;

// Stories
export const MIN_STORY_PUBLISHERS = 2;
export const MIN_BADGE_PUBLISHERS = 3;
export const MAX_STORY_AGE_MS = DAY_MS;
export const MAX_TOP_STORIES = 30;

// Ads
export const MIN_AD_INTERVAL_MS = 10 * MINUTE_MS;
export const MIN_ARTICLES_BETWEEN_ADS = 5;

// User data
export const MAX_SOURCE_NAME_LENGTH = 60;
export const MAX_BOOKMARKS = 1000;
export const MAX_MUTED_WORD_LENGTH = 40;
export const MAX_READ_LINKS = 2000;
export const MAX_DIAGNOSTIC_ENTRIES = 100;
export const READING_SUMMARY_DAY_COUNT = 7;
export const MAX_BACKUP_BYTES = 5 * MEGABYTE;
/** Android's AsyncStorage writes a value above about 2 MB but cannot read it back. */
export const MAX_STORED_VALUE_LENGTH = 1_500_000;
