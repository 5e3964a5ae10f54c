import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mergeConfig, preview } from 'vite';
import { createPreviewConfig } from '../../dev/previewConfig';
import { DEMO_TOWN } from '../../dev/region/demoTown';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { dropDatabase, getSiblingDatabaseUrl } from '../../dev/server/databaseAdmin';
import { startDevServer } from '../../dev/server/startDevServer';
import { runDueJobs } from '../../server/src/jobs/runDueJobs';
import { replaceRegion } from '../../server/src/region/importRegion';
import { deleteUserData } from '../../server/test/deleteUserData';

// One worker's server, database and preview. It answers each command of its parent with one message.

const databaseUrl = getSiblingDatabaseUrl(`porchplate_test_${randomUUID().slice(0, 8)}`);
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'porchplate-e2e-'));
const { REGION_PBF, REGION_COUNTRY, SEED_PHOTO_DIRECTORY, PREVIEW_DIRECTORY } = process.env;
const region = REGION_PBF ? { pbfPath: REGION_PBF, countryCode: REGION_COUNTRY } : DEMO_TOWN;

// Without the world's towns, which take the longest to import.
async function prepareRegion() {
  const regionDirectory = path.join(dataDirectory, 'region');
  await replaceRegion({ ...region, regionDirectory, databaseUrl });
  return regionDirectory;
}

const server = await startDevServer({ databaseUrl, port: 0, dataDirectory, pbfPath: region.pbfPath, prepareRegion });
const previewServer = await preview(
  mergeConfig(createPreviewConfig(server.url), { build: { outDir: PREVIEW_DIRECTORY }, preview: { port: 0 } }),
);
const { context } = server;

const commands = {
  async reset(startTime: string) {
    await runDueJobs(context);
    await deleteUserData(context.database);
    context.clock.offsetSec = (Date.parse(startTime) - Date.now()) / 1000;
    context.mailer.mails = [];
    context.pushSender.pushes = [];
  },
  seed: () => seedDemoData(server, SEED_PHOTO_DIRECTORY),
};

process.on('message', async ({ name, argument }) => {
  await commands[name](argument);
  process.send({});
});

process.on('disconnect', async () => {
  await previewServer.close();
  await server.stop();
  await dropDatabase(databaseUrl);
  await rm(dataDirectory, { recursive: true });
  process.exit();
});

process.send({ serverUrl: server.url, previewUrl: previewServer.resolvedUrls.local[0] });
