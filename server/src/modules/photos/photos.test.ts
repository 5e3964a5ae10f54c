import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { anonymous, getBody, repeatRequest } from '../../../test/client';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createImage, createPhoto, uploadFile } from '../../../test/factories/photos';
import { createChef, createCustomer, createModerator } from '../../../test/factories/users';
import { context } from '../../../test/testServer';
import { consumeRateLimit } from '../../infrastructure/rateLimit';

const GPS_TAGS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 4/1' } };

async function uploadAndDownload(image, size = 'full') {
  const photo = await getBody(uploadFile(await createChef(), 'listing', await image.toBuffer()));
  return sharp(await getBody(anonymous.get(photo.url, { params: { size }, responseType: 'arraybuffer' })));
}

describe('photo encoding', () => {
  it.each(['thumbnail', 'card', 'full'])('removes GPS tags and all other metadata from size %s', async size => {
    const image = await uploadAndDownload(createImage().withExif(GPS_TAGS).withIccProfile('p3').jpeg(), size);

    const { exif, icc, xmp, iptc } = await image.metadata();
    expect({ exif, icc, xmp, iptc }).toEqual({});
  });

  it('applies the orientation tag', async () => {
    const image = await uploadAndDownload(createImage(60, 40).withMetadata({ orientation: 6 }).jpeg());

    expect(await image.metadata()).toMatchObject({ width: 40, height: 60 });
  });

  it.each([
    { size: 'thumbnail', width: 240, height: 240 },
    { size: 'card', width: 840, height: 440 },
    { size: 'full', width: 1600, height: 1200 },
  ])('reduces size $size to $width x $height', async ({ size, width, height }) => {
    const image = await uploadAndDownload(createImage(2000, 1500).jpeg(), size);

    expect(await image.metadata()).toMatchObject({ width, height });
  });

  it.each([
    { name: 'CMYK JPEG', image: createImage().toColourspace('cmyk').jpeg() },
    { name: 'greyscale JPEG', image: createImage().toColourspace('b-w').jpeg() },
    { name: '16-bit PNG', image: createImage().toColourspace('rgb16').png() },
    { name: 'transparent WebP', image: createImage().ensureAlpha(0.5).webp() },
  ])('converts a $name to opaque sRGB', async ({ image }) => {
    const converted = await uploadAndDownload(image);

    expect(await converted.metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  });
});

describe('refused uploads', () => {
  it.each([
    { cause: 'HEIC or AVIF', createBytes: () => createImage().avif({ effort: 0 }).toBuffer() },
    { cause: 'svg', createBytes: () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') },
    { cause: 'an unknown format', createBytes: () => Buffer.from('not an image') },
    { cause: 'an empty file', createBytes: () => Buffer.alloc(0) },
    {
      cause: 'a damaged jpeg file',
      createBytes: async () => (await createImage(600, 400).jpeg().toBuffer()).subarray(0, 800),
    },
  ])('answers 415 and names $cause', async ({ cause, createBytes }) => {
    const response = await uploadFile(await createChef(), 'listing', await createBytes());

    expect(response).toMatchObject({ status: 415, data: { error: { message: expect.stringContaining(cause) } } });
  });

  it('refuses a file over 20 MiB', async () => {
    const response = await uploadFile(await createChef(), 'listing', Buffer.alloc(20 * 1024 * 1024 + 1));

    expect(response.data.error.code).toBe('photo_too_large');
  });

  it('refuses an image over 110 megapixels', async () => {
    const bytes = await createImage(11_000, 10_001).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await uploadFile(await createChef(), 'listing', bytes);

    expect(response).toMatchObject({ status: 413, data: { error: { message: expect.stringContaining('pixels') } } });
  });

  it('refuses the 301st upload of an hour', async () => {
    const chef = await createChef();
    await repeatRequest(300, () => consumeRateLimit(context.database, 'uploads', chef.id, context.clock.now()));

    const response = await uploadFile(chef, 'listing', await createImage().jpeg().toBuffer());

    expect(response.status).toBe(429);
  });

  it('names the file field when the body is not multipart', async () => {
    const chef = await createChef();

    const response = await chef.post('/photos?purpose=listing', { file: 'photo.jpg' });

    expect(response.data.error.field).toBe('file');
  });
});

describe('private photos', () => {
  it.each([
    { viewer: 'chef', expectedStatus: 200 },
    { viewer: 'moderator', expectedStatus: 200 },
    { viewer: 'stranger', expectedStatus: 404 },
    { viewer: 'anonymous', expectedStatus: 401 },
  ])('answers $expectedStatus to the $viewer for a verification photo', async ({ viewer, expectedStatus }) => {
    const chef = await createChef();
    const viewers = { chef, moderator: await createModerator(), stranger: await createCustomer(), anonymous };
    const photo = await createPhoto(chef, 'verification');

    const response = await viewers[viewer].get(photo.url);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    { viewer: 'chef', expectedStatus: 200 },
    { viewer: 'customer', expectedStatus: 200 },
    { viewer: 'moderator', expectedStatus: 404 },
  ])('answers $expectedStatus to the $viewer for an unreported handoff photo', async ({ viewer, expectedStatus }) => {
    const { chef, customer, order } = await createOrderInStatus('handed_over');
    const viewers = { chef, customer, moderator: await createModerator() };

    const response = await viewers[viewer].get(order.handoffPhotoUrl);

    expect(response.status).toBe(expectedStatus);
  });

  it('forbids caching', async () => {
    const chef = await createChef();
    const photo = await createPhoto(chef, 'verification');

    const response = await chef.get(photo.url);

    expect(response.headers['cache-control']).toBe('private, no-store');
  });
});
