import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createPickupPoint, createPublishedListing, PIN } from '../../../test/factories/listings';
import { createPhoto } from '../../../test/factories/photos';
import { createModerator } from '../../../test/factories/users';

const OTHER_PIN = { lat: 51.51, lng: -0.13 };

async function createVerifiedListing() {
  const published = await createPublishedListing();
  const { chef, pickupPoint } = published;
  const photo = await createPhoto(chef, 'verification');
  await getBody(chef.post(`/pickup-points/${pickupPoint.id}/verification`, { photoId: photo.id }));
  await getBody((await createModerator()).post(`/moderation/verifications/${pickupPoint.id}/approve`, PIN));
  return published;
}

describe('verification', () => {
  it('is pending after a request with a photo', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    const photo = await createPhoto(chef, 'verification');

    const response = await chef.post(`/pickup-points/${pickupPoint.id}/verification`, { photoId: photo.id });

    expect(response.data).toMatchObject({ verification: 'pending', verificationPhotoUrl: photo.url });
  });

  it('refuses a photo with another purpose', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    const photo = await createPhoto(chef, 'listing');

    const response = await chef.post(`/pickup-points/${pickupPoint.id}/verification`, { photoId: photo.id });

    expect(response.data.error.field).toBe('photoId');
  });

  it.each(['lat', 'lng'])('resets when %s changes', async axis => {
    const { chef, pickupPoint } = await createVerifiedListing();

    const response = await chef.patch(`/pickup-points/${pickupPoint.id}`, { [axis]: PIN[axis] + 0.00001 });

    expect(response.data).toMatchObject({ verification: 'none', verificationPhotoUrl: null });
  });

  it('resets when the point is revoked', async () => {
    const { chef, pickupPoint } = await createVerifiedListing();

    const response = await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    expect(response.data).toMatchObject({ verification: 'none', verificationPhotoUrl: null });
  });

  it('keeps the badge after an edit that resends the same coordinates', async () => {
    const { chef, pickupPoint, listing } = await createVerifiedListing();

    await chef.patch(`/pickup-points/${pickupPoint.id}`, { ...PIN, label: 'Blue door' });

    expect((await chef.get(`/listings/${listing.id}`)).data.chef.badges).toEqual(['verified_location']);
  });

  it("shows no badge on a listing at the same chef's unverified point", async () => {
    const { chef, listing } = await createVerifiedListing();
    const unverifiedPoint = await createPickupPoint(chef, OTHER_PIN);

    const response = await chef.patch(`/listings/${listing.id}`, { pickupPointId: unverifiedPoint.id });

    expect(response.data.chef.badges).toEqual([]);
  });
});
