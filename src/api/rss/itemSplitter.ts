/** Matches the start of CDATA or a comment, or the name of a root or item tag that is not self-closing. */
const TOKEN_PATTERN = /<(?:!\[CDATA\[|!--|(\/?)(?:atom:|rdf:)?(item|entry|rss|feed|rdf|html)(?=>|\s[^/]))/gi;

/** A token can span two chunks, so this many trailing characters are scanned again with the next chunk. */
const OVERLAP_LENGTH = 16;

/**
 * Cuts streamed XML into items in linear time, so that each can be parsed as it arrives
 * and a malformed one affects no other.
 */
export class ItemSplitter {
  documentType: 'unknown' | 'feed' | 'html' = 'unknown';
  isRootClosed = false;

  private unscannedText = '';
  /** The terminator of the CDATA section or comment that the scan is inside. */
  private sectionTerminator: string | null = null;
  private partialItemXml = '';
  private itemDepth = 0;

  get isInsideItem(): boolean {
    return this.itemDepth > 0;
  }

  /** Returns each item that `chunk` completes, from its start tag up to, but excluding, its end tag. */
  split(chunk: string): string[] {
    const text = this.unscannedText + chunk;
    const itemXmls: string[] = [];
    let itemStartIndex = 0;
    let index = 0;

    while (!this.isRootClosed) {
      if (this.sectionTerminator !== null) {
        const terminatorIndex = text.indexOf(this.sectionTerminator, index);
        if (terminatorIndex === -1) break;
        index = terminatorIndex + this.sectionTerminator.length;
        this.sectionTerminator = null;
      }

      TOKEN_PATTERN.lastIndex = index;
      const token = TOKEN_PATTERN.exec(text);
      if (!token) break;
      index = TOKEN_PATTERN.lastIndex;

      const wasInsideItem = this.isInsideItem;
      this.applyToken(token);
      if (!wasInsideItem && this.isInsideItem) itemStartIndex = token.index;
      if (wasInsideItem && !this.isInsideItem) {
        itemXmls.push(this.partialItemXml + text.slice(itemStartIndex, token.index));
        this.partialItemXml = '';
      }
    }

    const scannedLength = Math.max(index, text.length - OVERLAP_LENGTH);
    if (this.isInsideItem) this.partialItemXml += text.slice(itemStartIndex, scannedLength);
    this.unscannedText = text.slice(scannedLength);
    return itemXmls;
  }

  private applyToken([tokenText, slash, rawTagName]: RegExpExecArray): void {
    const tagName = rawTagName?.toLowerCase();
    const isEndTag = slash === '/';

    if (tagName === undefined) {
      this.sectionTerminator = tokenText === '<!--' ? '-->' : ']]>';
    } else if (tagName === 'item' || tagName === 'entry') {
      if (this.documentType === 'feed') this.itemDepth = Math.max(0, this.itemDepth + (isEndTag ? -1 : 1));
    } else if (this.documentType === 'unknown') {
      this.documentType = tagName === 'html' ? 'html' : 'feed';
    } else if (isEndTag && tagName !== 'html' && !this.isInsideItem) {
      this.isRootClosed = true;
    }
  }
}
