const FNV_PRIME = 0x01000193;
const FNV_OFFSET_BASIS = 0x811c9dc5;

/** 32-bit FNV-1a over UTF-16 code units. */
export function hashToInteger(text: string, offsetBasis = FNV_OFFSET_BASIS): number {
  let hash = offsetBasis;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** Returns 14 base-36 characters. Stored ids depend on this function, so its output must never change. */
export function hashToId(text: string): string {
  const firstHash = hashToInteger(text);
  const secondHash = hashToInteger(text, firstHash);
  return firstHash.toString(36).padStart(7, '0') + secondHash.toString(36).padStart(7, '0');
}
