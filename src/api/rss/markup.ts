import { decodeHTMLStrict, decodeXML } from 'entities/decode';

const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';

/** Only HTML tag names: a title can quote a name in angle brackets. */
const HTML_TAG_PATTERN = /<\/?(a|b|br|div|em|font|h[1-6]|i|img|mark|p|small|span|strong|sub|sup|u)(?:[\s/][^<>]*)?>/gi;
const BLOCK_TAG_NAME_PATTERN = /^(br|div|h[1-6]|p)$/i;
const INVISIBLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u202a-\u202e\ufeff]/g;
const ATTRIBUTE_PATTERN = /\s([\w:-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s"'>]+))/g;

/** Returns the character data of an element's raw content: CDATA as it is, the rest with XML entities decoded. */
export function readCharacterData(rawContent: string): string {
  const [leadingText = '', ...sections] = rawContent.split(CDATA_START);
  let text = decodeXML(leadingText);
  for (const section of sections) {
    const [cdata, ...trailingTexts] = section.split(CDATA_END);
    text += cdata + decodeXML(trailingTexts.join(CDATA_END));
  }
  return text.trim();
}

/** Publishers put HTML in titles, escape it twice, and use HTML entities that XML does not declare. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replaceAll(CDATA_START, '')
    .replaceAll(CDATA_END, '')
    .replace(HTML_TAG_PATTERN, (_tag, tagName: string) => (BLOCK_TAG_NAME_PATTERN.test(tagName) ? ' ' : ''));
  return decodeHTMLStrict(text).replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Returns the attributes of a start tag by lower-case name. Only XML entities are decoded: "&copy=2" is a query. */
function parseAttributes(tag: string): Record<string, string> {
  const attributes: Record<string, string> = {};
  for (const [, name = '', doubleQuoted, singleQuoted, unquoted] of tag.matchAll(ATTRIBUTE_PATTERN)) {
    attributes[name.toLowerCase()] = decodeXML(doubleQuoted ?? singleQuoted ?? unquoted ?? '').trim();
  }
  return attributes;
}

/** Yields the attributes of each `tagName` start tag outside comments. */
export function* findHtmlTags(html: string, tagName: 'img' | 'link'): Generator<Record<string, string>> {
  const pattern = new RegExp(`<!--[^]*?(?:-->|$)|<${tagName}\\s[^<>]*`, 'gi');
  for (const [tag] of html.matchAll(pattern)) {
    if (!tag.startsWith('<!--')) yield parseAttributes(tag);
  }
}
