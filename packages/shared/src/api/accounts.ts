// Requests and responses of /auth and /account.
import { z } from 'zod';

import { createTextSchema } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const existingPasswordSchema = passwordSchema.min(1, 'Enter your password.');

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`
);

export const signupRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: createTextSchema(60, 'Enter your name.'),
});

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
});

/** POST /account/password answers 204 and revokes the other sessions. */
export const changePasswordRequestSchema = z
  .object({
    currentPassword: existingPasswordSchema,
    newPassword: newPasswordSchema,
  })
  .refine(
    ({ currentPassword, newPassword }) => newPassword !== currentPassword,
    {
      path: ['newPassword'],
      message: 'Choose a password other than your current one.',
    }
  );

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
});

export const sessionResponseSchema = z.object({
  sessionToken: z.string(),
  user: userSchema,
});

/** Tells a deleted account from an expired session, since both get a 401. */
export const accountStatusResponseSchema = z.object({ isDeleted: z.boolean() });

export type SignupRequest = z.infer<typeof signupRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
