import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** NFKC turns the full-width letters and ＠ of a Japanese keyboard into ASCII. */
const emailSchema = z.string().normalize('NFKC').trim().pipe(z.email());

export const resetPasswordSchema = z.object({ email: emailSchema });
export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });
export const signUpSchema = z.object({ email: emailSchema, password: z.string().min(MIN_PASSWORD_LENGTH) });
