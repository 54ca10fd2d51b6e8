import * as z from 'zod';
import { email, id, instant, oneOf, orBlank, requiredText, text } from './fields';

const MOST_PASSWORD = 200;
export const givenPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MOST_PASSWORD);
const newPassword = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(MOST_PASSWORD, `Use at most ${MOST_PASSWORD} characters.`);

const inviteCode = orBlank(text()).optional();

export const signUpSchema = z.object({ email, password: newPassword, inviteCode });
export const signInSchema = z.object({ email, password: givenPassword, inviteCode });
export const resetRequestSchema = z.object({ email });
export const resetConfirmSchema = z.object({ code: requiredText(), password: newPassword });
export const joinSchema = z.object({ inviteCode: requiredText() });
export type Credentials = z.infer<typeof signInSchema>;

export const roleSchema = oneOf(['owner', 'staff']);
export type Role = z.infer<typeof roleSchema>;

const membership = { uid: id, role: roleSchema.nullable(), businessId: id.nullable() };

export const sessionSchema = z.object({ token: z.string(), ...membership });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({ email: z.string(), ...membership });
export type Account = z.infer<typeof accountSchema>;

export const memberSchema = z.object({
  id,
  businessId: id,
  /** Null until the invitation is accepted. */
  uid: id.nullable(),
  email: z.string(),
  role: roleSchema,
  status: oneOf(['invited', 'active', 'removed']),
  /** Only while invited. */
  inviteCode: z.string().nullable(),
  updatedAt: instant,
});
export type Member = z.infer<typeof memberSchema>;

/** `mailed` is false when the server has no mail set up, so the owner must pass the code on. */
export const invitationSchema = memberSchema.extend({ mailed: z.boolean() });
export type Invitation = z.infer<typeof invitationSchema>;

export const newMemberSchema = z.object({ id: id.optional(), email });
export const memberPatchSchema = z.object({ status: oneOf(['removed']) });
