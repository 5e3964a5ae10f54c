import { z } from 'zod';
import { languageSchema } from './common';
import { LIMITS } from './limits';
import { userSchema } from './users';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`));

export const requestCodeRequestSchema = z.object({ email: emailSchema, language: languageSchema.optional() });
export type RequestCodeRequest = z.infer<typeof requestCodeRequestSchema>;

export const verifyCodeRequestSchema = requestCodeRequestSchema.extend({ code: signInCodeSchema });
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const verifyCodeResponseSchema = z.object({ token: z.string(), user: userSchema.nullable() });
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;
