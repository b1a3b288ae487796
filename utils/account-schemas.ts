import { z } from "zod";

import { ALL_ROLES } from "@/constants/roles";
import { deletionRequestSchema } from "@/utils/data-deletion";
import { createNameSchema, createOptionalTextSchema } from "@/utils/text-schemas";

const MAX_PHONE_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const email = z.string().trim().pipe(z.email("Enter an email address, like you@example.com."));

const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({
  email,
  password: z.string().min(1, "Enter your password."),
});

export const deleteAccountSchema = signInSchema.pick({ password: true });

export const signedOutDeletionSchema = signInSchema.extend(deletionRequestSchema.shape);

export const createAccountSchema = z.object({
  name: createNameSchema("Enter your name."),
  email,
  password: newPassword,
});

export const forgotPasswordSchema = z.object({ email });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, "Enter the 6-digit code from the email."),
  password: newPassword,
});

export const createCompanySchema = z.object({
  name: createNameSchema("Enter the company's name."),
  currency: z.string().min(1, "Choose a currency."),
  timezone: z.string().min(1, "Choose a timezone."),
});

export const joinCompanySchema = z.object({
  inviteCode: z.string().trim().min(1, "Enter the invite code."),
});

export const profileSchema = z.object({
  name: createNameSchema("Enter your name."),
  phone: createOptionalTextSchema(MAX_PHONE_LENGTH),
});

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, "Enter your current password."),
  newPassword,
});

export const invitationSchema = z.object({
  email,
  role: z.enum(ALL_ROLES),
  territoryId: z.string().nullable(),
  managerId: z.string().nullable(),
});
