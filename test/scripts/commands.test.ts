import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import bundledManifest from '../../catalog/manifest.json';
import { toMockUrl } from '../../dev/mockRouting';
import { startHttpServer } from '../../dev/mockServer/startHttpServer';
import { startMockServer } from '../../dev/mockServer/startMockServer';
import { createItem } from '../fakes/feeds';
import { createManifest } from '../fakes/manifests';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'yaziyor-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInput(content) {
  const inputPath = path.join(inputDirectory, 'input.json');
  writeFileSync(inputPath, JSON.stringify(content));
  return inputPath;
}

function runScript(scriptName, ...scriptArguments) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--max-old-space-size=64', '--import', 'tsx', `scripts/${scriptName}.ts`, ...scriptArguments],
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('feed:inspect prints one JSON line per input, with items or an error', async () => {
  const { stdout } = await runScript('inspectFeed', 'test/fixtures/feed.xml', 'package.json');

  const [feedLine, errorLine] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(feedLine.items).toHaveLength(2);
  expect(errorLine).toEqual({ input: 'package.json', error: expect.stringContaining('Not a feed') });
});

test('feed:inspect refuses a gzip body of 100 MB within its 64 MB heap', async () => {
  const body = gzipSync(Buffer.concat([Buffer.from('<rss><item><title>'), Buffer.alloc(100e6, 'a')]), { level: 1 });
  const server = await startHttpServer((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body),
  );

  const { stdout } = await runScript('inspectFeed', server.origin).finally(server.close);

  expect(JSON.parse(stdout).error).toContain('exceeds 2097152 bytes');
});

test('stories:cluster prints id arrays', async () => {
  const items = ['a', 'b'].map((id) => createItem(id, 'Borsa haftaya rekorla başladı', 5, { id }));

  expect((await runScript('clusterStories', writeInput({ items }))).stdout).toBe('[["a","b"]]\n');
});

describe('catalog:check', () => {
  async function checkHurriyet(prepareServer = () => {}) {
    const server = await startMockServer();
    prepareServer(server);
    const [source] = bundledManifest.sources;
    const manifest = createManifest(1, [{ ...source, rssUrl: toMockUrl(server.origin, 'fetch', source.rssUrl) }]);
    return runScript('checkCatalog', writeInput(manifest)).finally(server.close);
  }

  test('reports the item count and photo share of a live feed', async () => {
    expect(await checkHurriyet()).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/hurriyet.*'ok'.*10.*'100%'/),
    });
  });

  test('fails on a dead feed', async () => {
    const result = await checkHurriyet((server) => server.setSourceBehavior('hurriyet', { statusCode: 404 }));

    expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringMatching(/'dead'.*404/) });
  });

  test('fails on a stale feed', async () => {
    const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2020, 0, 1));

    const result = await checkHurriyet().finally(() => dateNow.mockRestore());

    expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining("'stale'") });
  });

  test('names the fault of an invalid manifest', async () => {
    expect(await runScript('checkCatalog', writeInput(createManifest(1, [])))).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining('"sources"'),
    });
  });
});
