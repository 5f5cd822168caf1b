import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MOCK_CATALOG_URL } from '../dev/mockRouting';

const OUTPUT_DIRECTORY = 'build/export';
const MAX_BYTECODE_BYTES = 5_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const expoArguments = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], { stdio: 'inherit' });

const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bytecode = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(`${platform}: ${bytecode.length} bytes of bytecode`);
  assert.ok(bytecode.length <= MAX_BYTECODE_BYTES, `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  assert.ok(!bytecode.includes(MOCK_CATALOG_URL), `The ${platform} bundle contains code from dev/`);
}
