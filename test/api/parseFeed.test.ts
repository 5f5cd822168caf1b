import { readFileSync } from 'node:fs';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import * as fc from 'fast-check';
import { RequestError } from '../../src/api/RequestError';
import { createFeedParser, parseFeed } from '../../src/api/rss/parseFeed';
import { createFeedXml, createNumberedItems, createRss, getTitles } from '../fakes/feeds';
import { createMutationArbitrary } from '../support/mutations';

const OPTIONS = { baseUrl: 'https://gazete.example/rss/' };
const LINK = '<link>https://gazete.example/haber/1</link>';
const SAMPLE_TEXT = readFileSync('test/fixtures/feed.xml', 'utf8');
const SAMPLE_BYTES = Buffer.from(SAMPLE_TEXT);
const SAMPLE_ITEMS = [
  {
    title: 'İzmir’de “yeşil çatı” dönemi başlıyor',
    link: 'https://gazete.example/haber/1',
    publishedAt: '2027-01-10T06:30:00.000Z',
    imageUrl: 'https://gazete.example/foto/1.jpg',
  },
  {
    title: "Iğdır'da kayısı & şeftali hasadı",
    link: 'https://gazete.example/haber/2?a=1&b=2',
    publishedAt: '2027-01-09T15:05:00.000Z',
    imageUrl: 'https://gazete.example/foto/2.jpg',
  },
];

const parseText = (text) => parseFeed(Buffer.from(text), OPTIONS);
const parseItem = (content) => parseText(createRss(`<item>${content}</item>`))[0];
const encodeWindows1254 = createSinglebyteEncoder('windows-1254');

describe('formats', () => {
  test('reads RSS', () => {
    expect(parseText(SAMPLE_TEXT)).toEqual(SAMPLE_ITEMS);
  });

  test('reads Atom', () => {
    const entry =
      '<entry><title>Başlık</title><link rel="self" href="/x"/><link href="/1"/><updated>2027-01-10T09:00:00Z</updated></entry>';

    expect(parseText(`<feed>${entry}</feed>`)).toEqual([
      { title: 'Başlık', link: 'https://gazete.example/1', publishedAt: '2027-01-10T09:00:00.000Z', imageUrl: null },
    ]);
  });

  test('reads RDF, whose items follow the channel', () => {
    const rdf = `<rdf:RDF><channel><items><rdf:Seq/></items></channel><item rdf:about="x"><title>Başlık</title>${LINK}</item></rdf:RDF>`;

    expect(getTitles(parseText(rdf))).toEqual(['Başlık']);
  });

  test('reads a feed without items as empty', () => {
    expect(parseText(createRss(''))).toEqual([]);
  });

  test.each([
    ['an HTML page', '<!DOCTYPE html><html><body><item>x</item></body></html>'],
    ['JSON', '{"items": []}'],
    ['an empty body', ''],
    ['items without links', createRss('<item><title>Başlık</title></item>')],
  ])('refuses %s', (_name, text) => {
    expect(() => parseText(text)).toThrow(/^Not a feed/);
  });
});

describe('the same feed, saved differently', () => {
  test.each([
    ['a BOM', Buffer.from(`\ufeff${SAMPLE_TEXT}`)],
    ['UTF-16', Buffer.from(`\ufeff${SAMPLE_TEXT}`, 'utf16le')],
    ['windows-1254', encodeWindows1254(SAMPLE_TEXT.replace('UTF-8', 'windows-1254'))],
    ['a UTF-16 declaration on UTF-8 bytes', Buffer.from(SAMPLE_TEXT.replace('UTF-8', 'utf-16'))],
    ['CRLF', Buffer.from(SAMPLE_TEXT.replaceAll('\n', '\r\n'))],
    ['leading whitespace', Buffer.from(`\n\n  ${SAMPLE_TEXT}`)],
    ['a leading PHP warning', Buffer.from(`<br /><b>Warning</b>: x<br />${SAMPLE_TEXT}`)],
    ['decomposed letters', Buffer.from(SAMPLE_TEXT.normalize('NFD'))],
    ['upper-case tags', Buffer.from(SAMPLE_TEXT.replace(/<\/?[a-zA-Z:]+/g, (tag) => tag.toUpperCase()))],
  ])('gives the same items with %s', (_name, bytes) => {
    expect(parseFeed(bytes, OPTIONS)).toEqual(SAMPLE_ITEMS);
  });

  test('prefers the HTTP charset to the declaration', () => {
    expect(
      parseFeed(encodeWindows1254(SAMPLE_TEXT), { ...OPTIONS, contentType: 'text/xml; charset="ISO-8859-9"' }),
    ).toEqual(SAMPLE_ITEMS);
  });
});

describe('titles', () => {
  test.each([
    ['Rize&rsquo;de &ccedil;ay', 'Rize’de çay'],
    ['A &amp;vert; B', 'A | B'],
    ['AR&GE ve altın&para', 'AR&GE ve altın&para'],
    ['<![CDATA[<b>Son</b> dakika<br>haberi]]>', 'Son dakika haberi'],
    ['Faiz < enflasyon', 'Faiz < enflasyon'],
    ['&lt;Gece Treni&gt; sahnede', '<Gece Treni> sahnede'],
    [' Kar\u0008\n  geliyor ', 'Kar geliyor'],
    ['2027', '2027'],
  ])('reads %j', (rawTitle, expectedTitle) => {
    expect(parseItem(`<title>${rawTitle}</title>${LINK}`).title).toBe(expectedTitle);
  });

  test('ignores look-alike and nested title tags', () => {
    expect(
      parseItem(`<media:title>A</media:title><source><title>B</title></source><title>C</title>${LINK}`).title,
    ).toBe('C');
  });

  test('shortens a 5,000-character title to the limit', () => {
    expect(parseItem(`<title>${'a'.repeat(5000)}</title>${LINK}`).title).toBe(`${'a'.repeat(299)}…`);
  });

  test('does not expand declared entities', () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]>';

    expect(getTitles(parseText(`${doctype}<rss><item><title>&b;</title>${LINK}</item></rss>`))).toEqual(['&b;']);
  });
});

describe('links', () => {
  test.each([
    ['<atom:link href="https://gazete.example/1"/>', 'https://gazete.example/1'],
    ['<guid>https://gazete.example/1</guid>', 'https://gazete.example/1'],
    ['<link>1</link>', 'https://gazete.example/rss/1'],
    ['<link>//gazete.example/1</link>', 'https://gazete.example/1'],
    ['<link>www.gazete.example/1</link>', 'https://www.gazete.example/1'],
    ['<link><![CDATA[ https://gazete.example/?a=1&copy=2 ]]></link>', 'https://gazete.example/?a=1&copy=2'],
  ])('reads %s', (linkXml, expectedLink) => {
    expect(parseItem(`<title>Başlık</title>${linkXml}`).link).toBe(expectedLink);
  });

  test.each([
    '<link>javascript:alert(1)</link>',
    '<link>app://article?id=1</link>',
    '<guid isPermaLink="false">https://gazete.example/2</guid>',
  ])('skips an item with only %s', (linkXml) => {
    const items = parseText(createRss(`<item><title>A</title>${linkXml}</item><item><title>B</title>${LINK}</item>`));

    expect(getTitles(items)).toEqual(['B']);
  });
});

describe('images', () => {
  test.each([
    ['an enclosure before an img', '<description>&lt;img src="/b.jpg"&gt;</description><enclosure url="/a.jpg"/>'],
    [
      'a thumbnail of a video',
      '<media:content url="/v" type="video/mp4"><media:thumbnail url="/a.jpg"/></media:content>',
    ],
    ['a media group', '<media:group><media:content url="/a.jpg"/></media:group>'],
    [
      'the smallest adequate variant',
      '<media:content url="/s.jpg" width="140"/><media:content url="/l.jpg" width="2000"/><media:content url="/a.jpg" width="700"/>',
    ],
    ['an item-level image tag', '<image>/a.jpg</image>'],
    ['an image tag with a url child', '<image><title>x</title><url>/a.jpg</url></image>'],
    ['an unescaped, unclosed img', '<description><br><img src="/a.jpg"></description>'],
    [
      'an img after a tracking pixel',
      '<description><![CDATA[<img src="/t.gif" width="1"><img src=\'/a.jpg\'>]]></description>',
    ],
    [
      'an img after a commented one',
      '<description><![CDATA[<!-- <img src="/b.jpg"> --><img src="/a.jpg">]]></description>',
    ],
    [
      'a lazily loaded img',
      '<description><![CDATA[<img src="data:image/gif;base64,R0" data-src="/a.jpg">]]></description>',
    ],
  ])('takes %s', (_name, imageXml) => {
    expect(parseItem(`<title>Başlık</title>${imageXml}${LINK}`).imageUrl).toBe('https://gazete.example/a.jpg');
  });

  test.each([
    '<enclosure url="/a.mp3" type="audio/mpeg"/>',
    '<media:content url="/a.mp4"/>',
    '<image>data:image/png;base64,AA/A</image>',
  ])('finds no photo in %s', (imageXml) => {
    expect(parseItem(`<title>Başlık</title>${LINK}${imageXml}`).imageUrl).toBeNull();
  });
});

describe('streaming', () => {
  test('needs no input after the tenth usable item', () => {
    const xml = createFeedXml('alfa', createNumberedItems('Haber', 30));
    const parser = createFeedParser(OPTIONS);

    const isFinished = parser.write(Buffer.from(xml.slice(0, xml.indexOf('Haber 11'))));

    expect(isFinished).toBe(true);
    expect(parser.end().items).toHaveLength(10);
  });

  test('skips a malformed item and reads the next', () => {
    expect(getTitles(parseText(createRss(`<item><title>A</item><item><title>B</title>${LINK}</item>`)))).toEqual(['B']);
  });

  test('reads an item with thousands of nested tags', () => {
    const nestedTags = '<media:group>'.repeat(5000) + '</media:group>'.repeat(5000);

    expect(parseItem(`<title>Başlık</title>${nestedTags}${LINK}`).title).toBe('Başlık');
  });

  test('gives the same items for any chunking, down to one byte', () => {
    const chunkSizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
    const property = fc.property(chunkSizes, (sizes) => {
      const parser = createFeedParser(OPTIONS);
      for (let offset = 0, index = 0; offset < SAMPLE_BYTES.length; index += 1) {
        parser.write(SAMPLE_BYTES.subarray(offset, (offset += sizes[index % sizes.length])));
      }
      expect(parser.end()).toEqual({ items: SAMPLE_ITEMS, isComplete: true });
    });

    fc.assert(property, { examples: [[[1]]] });
  });

  test('returns http(s) items or throws a RequestError for any mutation of a feed', () => {
    const property = fc.property(createMutationArbitrary(SAMPLE_TEXT), (text) => {
      try {
        return parseText(text).every(({ title, link }) => title !== '' && /^https?:\/\//.test(link));
      } catch (error) {
        return error instanceof RequestError;
      }
    });

    fc.assert(property, { numRuns: 1000 });
  });
});
