import type { PhotoPurpose } from '@porchplate/contract';

export interface PhotoRow {
  id: string;
  ownerId: string;
  purpose: PhotoPurpose;
  createdAt: Date;
}

export interface PhotoTables {
  photos: PhotoRow;
}
