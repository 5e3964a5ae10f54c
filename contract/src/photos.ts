import { z } from 'zod';
import { idSchema } from './common';

export const photoPurposeSchema = z.enum(['listing', 'avatar', 'verification', 'handoff']);
export type PhotoPurpose = z.infer<typeof photoPurposeSchema>;

export const photoSizeSchema = z.enum(['thumbnail', 'card', 'full']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const uploadPhotoQuerySchema = z.object({ purpose: photoPurposeSchema });
export const getPhotoQuerySchema = z.object({ size: photoSizeSchema.default('full') });

export const photoSchema = z.object({ id: idSchema, url: z.string() });
export type Photo = z.infer<typeof photoSchema>;

export const photoReferenceSchema = z.object({ photoId: idSchema });
export type PhotoReference = z.infer<typeof photoReferenceSchema>;
