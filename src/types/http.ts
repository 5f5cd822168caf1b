/** The part of the Fetch API that expo/fetch, Node and browsers share. */
export type FetchFunction = (url: string, options: FetchOptions) => Promise<FetchResponse>;

export interface FetchOptions {
  headers: Record<string, string>;
  credentials: 'omit';
  signal: AbortSignal;
}

export interface FetchResponse {
  status: number;
  /** The final URL, after redirects. */
  url: string;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
}
