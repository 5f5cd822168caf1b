import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS, SECOND_MS } from '../config/limits';
import type { FetchFunction, FetchResponse } from '../types/http';
import { RequestError } from './RequestError';
import { parseFeedDate } from './rss/parseFeedDate';

/** ASCII only: OkHttp rejects other header values. */
const USER_AGENT = 'Mozilla/5.0 (compatible; Yaziyor/1.0; RSS reader)';

/**
 * Sends a cookie-less GET and passes the response to `readResponse`. One timeout covers headers and body.
 * The request is always aborted afterwards: on iOS nothing else stops a download.
 */
export async function sendRequest<Result>(
  fetch: FetchFunction,
  url: string,
  headers: Record<string, string>,
  readResponse: (response: FetchResponse) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A native read can stay pending after an abort, so the timeout rejects independently of the signal.
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `No complete response from ${url} within ${REQUEST_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new RequestError({ kind: 'timeout' }, message)), REQUEST_TIMEOUT_MS);
  });
  try {
    const response = fetch(url, {
      headers: { 'User-Agent': USER_AGENT, 'Cache-Control': 'no-cache', ...headers },
      credentials: 'omit',
      signal: controller.signal,
    });
    return await Promise.race([response.then(readResponse), timeout]);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

function getRetryAfterMs({ status, headers }: FetchResponse): number | undefined {
  const header = headers.get('retry-after')?.trim();
  if (!header || (status !== 429 && status !== 503)) return undefined;
  if (/^\d{1,9}$/.test(header)) return Number(header) * SECOND_MS;
  const retryAt = parseFeedDate(header);
  return retryAt === null ? undefined : Math.max(0, new Date(retryAt).getTime() - Date.now());
}

/** Passes the body of a 2xx response to `consumeChunk` until it returns true or the body ends. */
export async function streamBody(
  response: FetchResponse,
  consumeChunk: (chunk: Uint8Array) => boolean | Promise<boolean>,
): Promise<void> {
  const { status, url, body } = response;
  if (status < 200 || status > 299) {
    const failure = { kind: 'status', statusCode: status, retryAfterMs: getRetryAfterMs(response) } as const;
    throw new RequestError(failure, `HTTP status ${status} from ${url}`);
  }
  if (!body) return;
  const reader = body.getReader();
  let remainingByteCount = MAX_RESPONSE_BYTES;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    if (await consumeChunk(result.value.subarray(0, remainingByteCount))) return;
    remainingByteCount -= result.value.length;
    if (remainingByteCount < 0) {
      throw new RequestError({ kind: 'tooLarge' }, `Body of ${url} exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
  }
}

/** Reads the body as UTF-8 until it ends or a chunk matches `stopPattern`. */
export async function readBodyText(response: FetchResponse, stopPattern?: RegExp): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  await streamBody(response, (chunk) => {
    const chunkText = decoder.decode(chunk, { stream: true });
    text += chunkText;
    return stopPattern?.test(chunkText) ?? false;
  });
  return text;
}
