import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import sirv from 'sirv';
import type { CatalogManifest } from '../../src/types/source';
import { getErrorMessage } from '../../src/utils/errors';
import { isHttpUrl } from '../../src/utils/url';
import { MOCK_CATALOG_URL } from '../mockRouting';
import { createPublishers } from './publishers';
import { renderPage } from './renderPage';
import { renderPhoto } from './renderPhoto';
import { startHttpServer } from './startHttpServer';

export interface MockServerOptions {
  host?: string;
  /** Serves the feed files of this directory instead of invented headlines. */
  feedDirectory?: string;
  /** Also serves this exported browser preview, from the same origin. */
  previewDirectory?: string;
  /** Replaces the bundled catalog as the list of publishers and as the served manifest. */
  catalog?: CatalogManifest;
  latencyMs?: number;
}

export interface SourceBehavior {
  delayMs?: number;
  statusCode?: number;
}

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
  'Access-Control-Max-Age': '3600',
};

function sendBody(request: IncomingMessage, response: ServerResponse, contentType: string, body: Uint8Array | string) {
  const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
  const headers = { 'Content-Type': contentType, 'Cache-Control': 'no-store', ETag: etag };
  if (request.headers['if-none-match'] === etag) response.writeHead(304, headers).end();
  else if (!request.headers['accept-encoding']?.includes('gzip')) response.writeHead(200, headers).end(body);
  else response.writeHead(200, { ...headers, 'Content-Encoding': 'gzip' }).end(gzipSync(body));
}

/** Plays every catalog publisher. It never forwards a request: `url` only selects the content. */
export async function startMockServer({
  host,
  feedDirectory,
  previewDirectory,
  catalog,
  latencyMs = 0,
}: MockServerOptions = {}) {
  const publishers = createPublishers(feedDirectory, catalog);
  const servePreview = previewDirectory ? sirv(previewDirectory) : null;
  const behaviorBySourceId = new Map<string, SourceBehavior>();
  let defaultBehavior: SourceBehavior = {};

  async function serveImage(response: ServerResponse, url: string): Promise<void> {
    // The papers' logos are not part of the project. An empty answer makes the app draw its letter tile.
    if (publishers.manifest.sources.some(({ logoUrl }) => logoUrl === url)) response.writeHead(204).end();
    else
      response
        .writeHead(200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=86400' })
        .end(await renderPhoto(url));
  }

  async function serveFetch(request: IncomingMessage, response: ServerResponse, url: string): Promise<void> {
    if (url === MOCK_CATALOG_URL)
      return sendBody(request, response, 'application/json', JSON.stringify(publishers.manifest));
    const source = publishers.findFeedSource(url);
    if (!source) return servePage(request, response, url, false);

    const { delayMs = latencyMs, statusCode } = behaviorBySourceId.get(source.id) ?? defaultBehavior;
    if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
    const bytes = statusCode === undefined ? publishers.getFeedBytes(source) : undefined;
    if (bytes) sendBody(request, response, 'application/xml', bytes);
    else response.writeHead(statusCode ?? 404).end();
  }

  function servePage(request: IncomingMessage, response: ServerResponse, url: string, isDesktop: boolean): void {
    sendBody(request, response, 'text/html; charset=utf-8', renderPage({ ...publishers.getPage(url), isDesktop }));
  }

  async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const url = searchParams.get('url') ?? '';
    for (const [name, value] of Object.entries(CORS_HEADERS)) response.setHeader(name, value);

    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else if (pathname === '/fetch' && isHttpUrl(url)) await serveFetch(request, response, url);
    else if (pathname === '/image' && isHttpUrl(url)) await serveImage(response, url);
    else if (pathname === '/page' && isHttpUrl(url)) servePage(request, response, url, searchParams.has('desktop'));
    else if (servePreview) servePreview(request, response);
    else response.writeHead(404).end();
  }

  const server = await startHttpServer((request, response) => {
    routeRequest(request, response).catch((error: unknown) => {
      console.error(`Mock server failed on ${request.url}: ${getErrorMessage(error)}`);
      response.destroy();
    });
  }, host);

  return {
    ...server,
    publishHeadline: publishers.publishHeadline,
    setSourceBehavior: (sourceId: string, behavior: SourceBehavior) => void behaviorBySourceId.set(sourceId, behavior),
    /** Applies to every source without a behavior of its own. */
    setDefaultBehavior: (behavior: SourceBehavior) => void (defaultBehavior = behavior),
  };
}

export type MockServer = Awaited<ReturnType<typeof startMockServer>>;
