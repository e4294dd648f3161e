import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`),
  })
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'VerifyResponse' });

export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
