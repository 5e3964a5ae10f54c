import { startSeededServer } from './startSeededServer';

await startSeededServer();
