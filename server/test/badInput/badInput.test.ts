import { LIMITS } from '@porchplate/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anonymous, getBody } from '../client';
import { createImage, uploadFile } from '../factories/photos';
import { createChef, createCustomer, createModerator } from '../factories/users';
import { openSocket } from '../socket';
import { logLines } from '../testServer';
import { createRequestArbitrary } from './arbitraries';
import { createRouteFixture } from './fixture';

// FUZZ_SEED and FUZZ_RUN_COUNT widen the search.
const PROPERTY_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 30),
  endOnFailure: true,
};

const { paths } = await getBody(anonymous.get('/openapi.json'));
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ method, path, operation })),
);

function listErrorLogLines() {
  return logLines.filter(line => JSON.parse(line).level >= 50);
}

describe('malformed requests', () => {
  it.each(routes)('never fail the server on $method $path', async route => {
    const { callers, idsByField } = await createRouteFixture(route.path);

    await fc.assert(
      fc.asyncProperty(
        fc.nat(callers.length - 1),
        createRequestArbitrary(route, idsByField),
        async (index, request) => {
          const { status } = await callers[index].request(request);

          expect(status, listErrorLogLines().join()).not.toBe(500);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never fail the server on a corrupted photo', async () => {
    const chef = await createChef();
    const files = await Promise.all(['jpeg', 'png', 'webp'].map(format => createImage().toFormat(format).toBuffer()));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), fc.nat(), fc.nat(255), async (file, offset, byte) => {
        const { status } = await uploadFile(chef, 'listing', Buffer.from(file.with(offset % file.length, byte)));

        expect([201, 413, 415]).toContain(status);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('oversized requests', () => {
  async function listStatuses(selectedRoutes, options) {
    const caller = await createModerator({ isChef: true });
    const responses = await Promise.all(
      selectedRoutes.map(({ method, path }) =>
        caller.request({ method, url: path.replace(/{\w+}/g, caller.id), ...options }),
      ),
    );
    return [...new Set(responses.map(response => response.status))];
  }

  it('get 413 on every route for a JSON body over 64 KiB', async () => {
    const writeRoutes = routes.filter(route => route.method !== 'get');

    expect(await listStatuses(writeRoutes, { data: { text: 'x'.repeat(LIMITS.maxJsonBodyBytes) } })).toEqual([413]);
  });

  it('get 400 on every list for a page over 50 rows', async () => {
    const listRoutes = routes.filter(({ operation }) => operation.parameters?.some(({ name }) => name === 'limit'));
    const params = { limit: 51, role: 'chef', q: 'lasagne', lat: 0, lng: 0, maxDistanceKm: 1 };

    expect(await listStatuses(listRoutes, { params })).toEqual([400]);
  });
});

describe('malformed frames', () => {
  it('leave the socket working', async () => {
    const client = await openSocket(await createCustomer());
    const frameArbitrary = fc.oneof(fc.json({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.uint8Array());

    fc.sample(frameArbitrary, PROPERTY_OPTIONS).forEach(frame => client.socket.send(frame));
    client.sendPing();

    await client.waitForEvent('pong');
    expect(client.events).toEqual([{ type: 'pong', payload: null }]);
  });

  it('close the socket when a text frame is not UTF-8', async () => {
    const client = await openSocket(await createCustomer());

    client.socket.send(Buffer.from([0xff, 0xfe]), { binary: false });

    expect(await client.waitForClose()).toBe(1007);
  });
});
