import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { fetchFeed } from '../src/api/fetchFeed';
import type { FetchFunction } from '../src/types/http';
import { getErrorMessage } from '../src/utils/errors';
import { hasHttpScheme } from '../src/utils/url';
import { runMain } from './runMain';

const USAGE = 'Usage: npm run feed:inspect -- [--base-url URL] FILE_OR_URL...';

/** Serves a file as a response, so that files pass through the same limits as downloads. */
function createFileFetch(filePath: string, baseUrl: string): FetchFunction {
  return async () => {
    const { status, headers, body } = new Response(await readFile(filePath));
    return { status, headers, body, url: baseUrl };
  };
}

async function inspectFeed(input: string, baseUrl = '') {
  try {
    const response = await fetchFeed(hasHttpScheme(input) ? fetch : createFileFetch(input, baseUrl), { rssUrl: input });
    return { input, items: response.isModified ? response.items : [] };
  } catch (error) {
    process.exitCode = 1;
    return { input, error: getErrorMessage(error) };
  }
}

async function main() {
  const { values, positionals } = parseArgs({ options: { 'base-url': { type: 'string' } }, allowPositionals: true });
  if (positionals.length === 0) throw new Error(USAGE);
  for (const input of positionals) console.log(JSON.stringify(await inspectFeed(input, values['base-url'])));
}

runMain(main);
