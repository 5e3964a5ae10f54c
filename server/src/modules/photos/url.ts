export function getPhotoUrl(photoId: string): string;
export function getPhotoUrl(photoId: string | null): string | null;
export function getPhotoUrl(photoId: string | null): string | null {
  return photoId === null ? null : `/photos/${photoId}`;
}
