import { readFile } from 'node:fs/promises';
import { z } from 'zod/v3';
import { clusterFeedItems } from '../src/domain/stories/clusterFeedItems';
import { timestampSchema } from '../src/types/common';
import { decodeText, parseJson } from '../src/utils/json';
import { runMain } from './runMain';

const inputSchema = z.object({
  items: z.array(z.object({ id: z.string(), title: z.string(), publishedAt: timestampSchema })),
});

runMain(async () => {
  const inputPath = process.argv[2];
  if (!inputPath) throw new Error('Usage: npm run stories:cluster -- FILE');
  const { data, error } = inputSchema.safeParse(parseJson(decodeText(await readFile(inputPath))));
  if (!data)
    throw new Error(`Invalid input ${inputPath} at "${error.issues[0]?.path.join('.')}": ${error.issues[0]?.message}`);
  console.log(JSON.stringify(clusterFeedItems(data.items)));
});
