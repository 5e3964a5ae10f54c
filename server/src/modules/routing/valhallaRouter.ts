import { availableParallelism } from 'node:os';
import type { Route } from '@porchplate/contract';
import type { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import { ApiError } from '../../infrastructure/apiError';
import { isInBounds } from '../../region/geometry';
import { getBuildDirectory, readManifest, type RegionManifest } from '../../region/manifest';
import { createValhallaConfig, loadValhalla } from '../../region/valhalla';
import { readDriveTimeFactor } from './driveTimeFactors';
import type { Router, RouteRequest } from './router';
import { convertLeg, createValhallaQuery, type ValhallaLeg } from './valhallaTrip';

/** A route occupies a core and one of libuv's 4 threads, which file access and photos also need. */
const CONCURRENCY = availableParallelism() > 4 ? 2 : 1;
const MAX_QUEUED_COUNT = 8 * CONCURRENCY;
const RETRY_AFTER_SEC = 2;

async function calculateLeg(actor: Actor, request: RouteRequest): Promise<ValhallaLeg> {
  try {
    const { trip } = await actor.route(createValhallaQuery(request));
    return trip.legs[0];
  } catch (error) {
    const { httpCode, code } = error as { httpCode?: number; code?: number };
    const errorCode = httpCode === 400 ? 'route_not_found' : 'routing_unavailable';
    throw new ApiError(errorCode, `Valhalla found no ${request.mode} route (error ${code})`);
  }
}

/** Loads nothing before the first route, and follows the manifest to a newly imported region. */
export function createValhallaRouter(regionDirectory: string): Router {
  const runLimited = pLimit(CONCURRENCY);
  let engine: { buildId: string; actor: Actor } | undefined;

  async function getActor({ buildId, hasRoadTiles }: RegionManifest): Promise<Actor> {
    const valhalla = await loadValhalla();
    if (!valhalla || !hasRoadTiles) {
      throw new ApiError('routing_unavailable', 'the region has no road tiles, or this platform has no Valhalla');
    }
    if (engine?.buildId !== buildId) {
      engine = {
        buildId,
        actor: new valhalla.Actor(createValhallaConfig(getBuildDirectory(regionDirectory, buildId))),
      };
    }
    return engine.actor;
  }

  async function calculateRoute(request: RouteRequest): Promise<Route> {
    const manifest = await readManifest(regionDirectory);
    if (!manifest) {
      throw new ApiError('routing_unavailable', 'no region is imported');
    }
    if (!isInBounds(request.from, manifest.bounds) || !isInBounds(request.to, manifest.bounds)) {
      throw new ApiError('route_not_found', 'from and to must both lie in the imported region');
    }
    const leg = await calculateLeg(await getActor(manifest), request);
    const timeFactor =
      request.mode === 'drive'
        ? await readDriveTimeFactor(regionDirectory, request.departureTime, manifest.timeZone)
        : 1;
    return convertLeg(leg, timeFactor);
  }

  function assertCapacity(): void {
    if (runLimited.pendingCount >= MAX_QUEUED_COUNT) {
      throw new ApiError('routing_unavailable', `${MAX_QUEUED_COUNT} routes are already queued`, {
        retryAfterSec: RETRY_AFTER_SEC,
      });
    }
  }

  return {
    assertCapacity,
    async calculateRoute(request) {
      assertCapacity();
      return runLimited(calculateRoute, request);
    },
  };
}
