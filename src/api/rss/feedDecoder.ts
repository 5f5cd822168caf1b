import { getBOMEncoding, isomorphicDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** The XML declaration must end within this many bytes. */
const PROLOG_BYTE_COUNT = 256;

/** Precedence follows RFC 7303: BOM, HTTP charset, XML declaration, UTF-8. */
function getEncoding(prolog: Uint8Array, contentType: string): string {
  const httpLabel = /charset\s*=\s*["']?([\w-]+)/i.exec(contentType)?.[1] ?? '';
  const declaredLabel = /^\s*<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/i.exec(isomorphicDecode(prolog))?.[1] ?? '';
  // A declaration that is readable as ASCII is not in UTF-16, whatever it states (WHATWG HTML, 13.2.3.2).
  const declaredEncoding = normalizeEncoding(declaredLabel.replace(/^utf-16.*/i, 'utf-8'));
  return getBOMEncoding(prolog) ?? normalizeEncoding(httpLabel) ?? declaredEncoding ?? 'utf-8';
}

/** Returns a streaming decoder. Expo's global TextDecoder supports UTF-8 only. */
export function createFeedDecoder(contentType: string): (bytes: Uint8Array, isLast: boolean) => string {
  let decoder: InstanceType<typeof TextDecoder> | null = null;
  let prolog = new Uint8Array(0);

  return (bytes, isLast) => {
    if (decoder) return decoder.decode(bytes, { stream: !isLast });

    const receivedBytes = new Uint8Array(prolog.length + bytes.length);
    receivedBytes.set(prolog);
    receivedBytes.set(bytes, prolog.length);
    prolog = receivedBytes;
    if (prolog.length < PROLOG_BYTE_COUNT && !isLast) return '';

    decoder = new TextDecoder(getEncoding(prolog.subarray(0, PROLOG_BYTE_COUNT), contentType));
    return decoder.decode(prolog, { stream: !isLast });
  };
}
