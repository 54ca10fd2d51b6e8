export interface AccountTables {
  users: { uid: string; email: string; passwordHash: string; createdAt: number };
  sessions: { tokenHash: string; uid: string; expiresAt: number };
  resetCodes: { codeHash: string; uid: string; expiresAt: number };
  attempts: { subject: string; tries: number; expiresAt: number };
}
