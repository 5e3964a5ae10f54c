import { createServer } from 'vite';
import { createPreviewConfig } from './previewConfig';
import { startSeededServer } from './server/startSeededServer';

const serverUrl = await startSeededServer();
const previewServer = await createServer(createPreviewConfig(serverUrl));
await previewServer.listen();
console.log(`Preview  ${previewServer.resolvedUrls?.local[0]}`);
