import { DAY_MS } from './time';

export const INVITATION_DAYS = 14;

export const invitationEnd = (invitedAt: string): number => Date.parse(invitedAt) + INVITATION_DAYS * DAY_MS;

export const invitationLink = (server: string, email: string, inviteCode: string): string =>
  `${server}/app/sign-up?inviteCode=${encodeURIComponent(inviteCode)}&email=${encodeURIComponent(email)}`;
