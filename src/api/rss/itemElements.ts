import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  /** By lower-case name, with entities still encoded. */
  attributes: Record<string, string>;
  /** The unparsed content, including CDATA markers, entities and child tags. */
  rawContent: string;
}

/** An item's elements by lower-case qualified name, in document order. */
export type ItemElements = Map<string, XmlElement[]>;

/** fast-xml-parser's ordered output: one key for the tag name, and ":@" for the attributes. */
type OrderedNode = Record<string, { '#text'?: string }[]> & { ':@'?: Record<string, string> };

/** Containers whose children describe the item itself. Those of <source> or <author> do not. */
const TRANSPARENT_CONTAINER_NAMES = new Set(['media:group', 'media:content', 'image', 'images']);

/** Each top-level element stays unparsed, so unescaped or unbalanced HTML in it cannot affect its siblings. */
const parser = new XMLParser({
  preserveOrder: true,
  stopNodes: ['*'],
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: (name) => name.toLowerCase(),
  parseTagValue: false,
  processEntities: false,
  jPath: false,
});

function parseChildren(xml: string): [string, XmlElement][] {
  const nodes: OrderedNode[] = parser.parse(xml);
  return nodes.map((node) => {
    const [name = ''] = Object.keys(node);
    return [name.toLowerCase(), { attributes: node[':@'] ?? {}, rawContent: node[name]?.[0]?.['#text'] ?? '' }];
  });
}

/** Throws when an element of the item has no end tag. */
export function parseItemElements(itemXml: string): ItemElements {
  const content = itemXml.slice(itemXml.indexOf('>') + 1).replace(/<(?![a-z_/!?])/gi, '&lt;');
  const elements: ItemElements = new Map();

  function addElements(xml: string, depth: number): void {
    for (const [name, element] of parseChildren(xml)) {
      if (depth > 0 && !name.startsWith('media:') && name !== 'url' && name !== 'image') continue;
      const siblings = elements.get(name);
      if (siblings) siblings.push(element);
      else elements.set(name, [element]);
      const hasChildren = TRANSPARENT_CONTAINER_NAMES.has(name) && /<(media:[ct]|url|image)/i.test(element.rawContent);
      if (hasChildren && depth < 2) addElements(element.rawContent, depth + 1);
    }
  }

  addElements(content, 0);
  return elements;
}

/** Returns the elements with the given names, in the order of `names`. */
export function getElements(elements: ItemElements, names: readonly string[]): XmlElement[] {
  return names.flatMap((name) => elements.get(name) ?? []);
}
