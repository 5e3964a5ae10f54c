import path from 'node:path';
import type { ValhallaConfig } from '@valhallajs/valhallajs';
import configTemplate from './valhallaConfig.json';

type Valhalla = typeof import('@valhallajs/valhallajs');

/** Undefined on a platform for which the package ships no binary: there its import throws. */
export function loadValhalla(): Promise<Valhalla | undefined> {
  return import('@valhallajs/valhallajs').catch(() => undefined);
}

/** The template is the output of valhalla_build_config with smaller caches, and with logging off: it logs positions. */
export function createValhallaConfig(buildDirectory: string): ValhallaConfig {
  return {
    ...configTemplate,
    mjolnir: {
      ...configTemplate.mjolnir,
      tile_dir: path.join(buildDirectory, 'tiles'),
      admin: path.join(buildDirectory, 'admins.sqlite'),
    },
  };
}
