import type { BackupError } from '../../types/backup';
import type { RequestFailure } from '../../types/feed';
import { MAX_BOOKMARKS, MAX_MUTED_WORD_LENGTH, MAX_SOURCE_NAME_LENGTH } from '../limits';

export const NOTICES = {
  saveFailed: 'Değişiklik kaydedilemedi. Cihazınızda boş yer olduğundan emin olun.',
  bookmarkAdded: 'Kaydedilenlere eklendi',
  bookmarkRemoved: 'Kaydedilenlerden çıkarıldı',
  bookmarkLimit: `En fazla ${MAX_BOOKMARKS} haber kaydedebilirsiniz. Yer açmak için birkaçını çıkarın.`,
  undo: 'Geri al',
  articleNotFound: 'Bu haber artık bulunamıyor',
  actionFailed: 'İşlem tamamlanamadı. Lütfen yeniden deneyin.',
  restoreSucceeded: 'Yedek geri yüklendi',
  restoreFailed: 'Yedek kaydedilemedi. Mevcut ayarlarınız değişmedi.',
};

export const SOURCE_FORM_ERRORS = {
  nameRequired: 'Gazetenin adını yazın',
  nameTooLong: `Ad en fazla ${MAX_SOURCE_NAME_LENGTH} karakter olabilir`,
  urlRequired: 'Gazetenin web adresini yazın',
  urlScheme: 'Adres http:// veya https:// ile başlamalı',
  urlInvalid: 'Geçerli bir web adresi yazın',
  duplicateFeed: 'Bu kaynak zaten listede',
};

export const MUTED_WORD_ERRORS = {
  required: 'Bir kelime yazın',
  tooLong: `En fazla ${MAX_MUTED_WORD_LENGTH} karakter yazabilirsiniz`,
  duplicate: 'Bu kelime zaten listede',
};

export const FEED_MESSAGES = {
  offline: 'Çevrimdışı – kayıtlı başlıklar',

  loadFailed: 'Haberler yüklenemedi',
  retry: 'Yeniden dene',
};

export const FEED_TEST_MESSAGES = {
  offline: 'İnternet bağlantısı yok',
  notAnnounced: 'Sitede RSS adresi bulunamadı',
  getItemCountMessage: (itemCount: number) =>
    itemCount > 0 ? `${itemCount} haber bulundu` : 'Akış çalışıyor ama şu an boş',
};

export const BACKUP_ERRORS: Record<BackupError, string> = {
  tooLarge: 'Dosya 5 MB sınırını aşıyor. Yazıyor yedekleri bundan çok daha küçüktür.',
  damaged: 'Dosya bozuk veya eksik. Yedeği elle düzenlediyseniz UTF-8 olarak kaydettiğinizden emin olun.',
  otherApp: 'Bu dosya bir Yazıyor yedeği değil. Adı “yaziyor-yedek” ile başlayan dosyayı seçin.',
  unknownVersion: 'Bu yedeğin biçimi tanınmıyor. Uygulamayı güncelleyip yeniden deneyin.',
};

export function describeBackupError(error: BackupError, invalidField?: string): string {
  return invalidField ? `Dosya bozuk: “${invalidField}” alanı eksik veya geçersiz.` : BACKUP_ERRORS[error];
}

export const FEEDBACK_MAIL = {
  subject: 'Yazıyor geri bildirimi',
  logHeading: 'Hata kayıtları:',
  getTemplate: (sourceName: string, appVersion: string) =>
    `Merhaba,\n\nListeye eklenmesini istediğim gazete: ${sourceName}\nWeb adresi: \n\nDiğer görüşlerim: \n\nYazıyor ${appVersion}`,
};

function describeStatusCode(statusCode = 0): string {
  if (statusCode === 401 || statusCode === 403) return 'Site erişime izin vermedi';
  if (statusCode === 404 || statusCode === 410) return 'Bu adreste bir sayfa yok';
  if (statusCode === 429) return 'Site çok fazla istek aldığını bildirdi';
  return statusCode >= 500 ? 'Sitede bir arıza var' : 'Site beklenmeyen bir yanıt verdi';
}

export function describeFailure({ kind, statusCode }: RequestFailure): string {
  switch (kind) {
    case 'connection':
      return 'Siteye bağlanılamadı';
    case 'timeout':
      return 'Site zamanında yanıt vermedi';
    case 'status':
      return `${describeStatusCode(statusCode)} (hata ${statusCode})`;
    case 'notFeed':
      return 'Bu adres bir haber akışı değil';
    case 'tooLarge':
      return 'Akış indirilemeyecek kadar büyük';
  }
}
