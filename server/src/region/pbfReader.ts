import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import type { Coordinates } from '@porchplate/contract';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Bounds } from './geometry';
import { getCentre } from './geometry';
import { RegionError } from './regionError';

export type OsmTags = Partial<Record<string, string>>;

/** A tagged node, way or relation. A relation's points are the centres of its members. */
export interface OsmFeature {
  tags: OsmTags;
  points: Coordinates[];
  /** The id of each point of a way. Empty for a node or a relation. */
  nodeIds: number[];
}

type OsmElement =
  | { type?: undefined; bbox?: { left: number; bottom: number; right: number; top: number } | null }
  | { type: 'node'; id: number; tags?: OsmTags; lat: number; lon: number }
  | { type: 'way'; id: number; tags?: OsmTags; refs: number[] }
  | { type: 'relation'; id: number; tags?: OsmTags; members: { type: string; ref: number }[] };

const PBF_SIGNATURE = 'OSMHeader';
const NANODEGREES_PER_DEGREE = 1e9;

/** Positions by ascending id, in parallel arrays: a Map of millions of objects takes several times the memory. */
class PositionIndex {
  private readonly ids: number[] = [];
  private readonly latitudes: number[] = [];
  private readonly longitudes: number[] = [];

  add(id: number, { lat, lng }: Coordinates): void {
    if (id <= (this.ids.at(-1) ?? -Infinity)) {
      throw new RegionError(`the extract is not sorted by id, at element ${id}: sort it with "osmium sort"`);
    }
    this.ids.push(id);
    this.latitudes.push(lat);
    this.longitudes.push(lng);
  }

  find(id: number): Coordinates | undefined {
    let low = 0;
    let high = this.ids.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return this.ids[low] === id ? { lat: this.latitudes[low]!, lng: this.longitudes[low]! } : undefined;
  }
}

async function assertPbfSignature(pbfPath: string): Promise<void> {
  const { buffer } = await open(pbfPath)
    .then(file => file.read({ buffer: Buffer.alloc(32) }).finally(() => file.close()))
    .catch((error: NodeJS.ErrnoException) => {
      throw new RegionError(`cannot read the extract ${pbfPath} (${error.code})`);
    });
  if (!buffer.includes(PBF_SIGNATURE)) {
    throw new RegionError(`${pbfPath} is not an OpenStreetMap PBF file: expected an .osm.pbf extract`);
  }
}

// The parser throws from write() instead of emitting an error, so a pipe would end the process on a damaged file.
async function parseElements(pbfPath: string, onElement: (element: OsmElement) => void): Promise<void> {
  const parser = new OSMTransform({ withTags: true }, { highWaterMark: Number.MAX_SAFE_INTEGER });
  for await (const chunk of createReadStream(pbfPath)) {
    try {
      parser.write(chunk);
    } catch (error) {
      throw new RegionError(`${pbfPath} is damaged (${(error as Error).message}): download it again`);
    }
    for (let batch = parser.read(); batch; batch = parser.read()) {
      (batch as OsmElement[]).forEach(onElement);
    }
  }
  await finished(parser.end().resume()).catch(() => {
    throw new RegionError(`${pbfPath} is truncated, it ends inside a data block: download it again`);
  });
}

/** Calls onFeature for each tagged element, and returns the bounding box of the file's header if it has one. */
export async function readOsmFeatures(
  pbfPath: string,
  onFeature: (feature: OsmFeature) => void,
): Promise<Bounds | undefined> {
  await assertPbfSignature(pbfPath);
  const nodePositions = new PositionIndex();
  const wayCentres = new PositionIndex();
  let headerBounds: Bounds | undefined;

  function emitFeature(tags: OsmTags | undefined, points: Coordinates[], nodeIds: number[] = []): void {
    if (tags && points.length > 0) {
      onFeature({ tags, points, nodeIds });
    }
  }

  await parseElements(pbfPath, element => {
    if (element.type === 'node') {
      const position = { lat: element.lat, lng: element.lon };
      nodePositions.add(element.id, position);
      emitFeature(element.tags, [position]);
    } else if (element.type === 'way') {
      // A way that crosses the edge of the extract can refer to nodes that the file lacks.
      const positions = element.refs.map(id => nodePositions.find(id));
      const points = positions.filter(position => position !== undefined);
      if (points.length > 0) {
        wayCentres.add(element.id, getCentre(points));
      }
      emitFeature(
        element.tags,
        points,
        element.refs.filter((_, index) => positions[index]),
      );
    } else if (element.type === 'relation') {
      const memberWays = element.members.filter(member => member.type === 'way');
      const isArea = element.tags?.type === 'multipolygon' || element.tags?.type === 'boundary';
      emitFeature(element.tags, isArea ? memberWays.flatMap(member => wayCentres.find(member.ref) ?? []) : []);
    } else if (element.bbox) {
      const { left, bottom, right, top } = element.bbox;
      headerBounds = {
        west: left / NANODEGREES_PER_DEGREE,
        south: bottom / NANODEGREES_PER_DEGREE,
        east: right / NANODEGREES_PER_DEGREE,
        north: top / NANODEGREES_PER_DEGREE,
      };
    }
  });
  return headerBounds;
}
