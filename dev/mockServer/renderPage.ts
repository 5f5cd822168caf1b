import { escapeUTF8 as escapeHtml } from 'entities/escape';
import { toMockUrl } from '../mockRouting';

export const SAMPLE_PARAGRAPHS = [
  'Yetkililerden alınan bilgiye göre hazırlıklar planlandığı gibi ilerliyor. Ayrıntıların hafta içinde kamuoyuyla paylaşılması bekleniyor.',
  'Gelişmeyi yakından izleyen uzmanlar, ilk sonuçların önümüzdeki günlerde daha net görüleceğini belirtiyor.',
  'Bu sayfa geliştirme için üretilmiş bir örnektir; gerçek bir habere ait değildir.',
];

export interface MockPage {
  title: string;
  photoUrl: string | null;
  feedUrl: string | null;
  links: { title: string; url: string }[];
  isDesktop: boolean;
}

const STYLE = `
  body { margin: 0 auto; padding: 20px; max-width: 760px; background: #fff; color: #1c1c1c; font: 17px/1.55 Georgia, serif }
  h1 { margin: 0 0 16px; font-size: 26px; line-height: 1.22 }
  h2 { font-size: 19px }
  img { width: 100%; aspect-ratio: 16 / 9 }
  a { color: #0a58a8 }
  li { margin-bottom: 10px }
  .desktop { max-width: none; font-size: 11px; column-count: 2 }`;

/** Every link asks for a new window, as many publishers' links do. */
export function renderPage({ title, photoUrl, feedUrl, links, isDesktop }: MockPage): string {
  const linkItems = links.map(
    (link) => `<li><a target="_blank" href="${toMockUrl('', 'page', link.url)}">${escapeHtml(link.title)}</a></li>`,
  );
  return `<!DOCTYPE html>
<html lang="tr"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
${feedUrl ? `<link rel="alternate" type="application/rss+xml" href="${escapeHtml(feedUrl)}">` : ''}
<style>${STYLE}</style></head>
<body class="${isDesktop ? 'desktop' : 'mobile'}"><h1>${escapeHtml(title)}</h1>
${photoUrl ? `<img alt="" src="${toMockUrl('', 'image', photoUrl)}">` : ''}
${SAMPLE_PARAGRAPHS.map((paragraph) => `<p>${paragraph}</p>`).join('')}
<h2>Diğer haberler</h2><ul>${linkItems.join('')}</ul></body></html>`;
}
