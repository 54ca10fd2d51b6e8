import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const KEY_FILE = 'secret.key';
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** How a random token is stored: enough to recognise it, not to use it. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export class Secrets {
  private readonly sealingKey: Buffer;
  private readonly signingKey: Buffer;

  constructor(secretKey: string) {
    const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
    this.sealingKey = derive('seal');
    this.signingKey = derive('fingerprint');
  }

  seal(text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.sealingKey, nonce);
    const sealed = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url');
  }

  /** Null if it was sealed with another key. */
  unseal(sealed: string): string | null {
    const bytes = Buffer.from(sealed, 'base64url');
    try {
      const decipher = createDecipheriv(CIPHER, this.sealingKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    } catch {
      return null;
    }
  }

  /** Recognises guessable text, such as an e-mail address, without storing it. */
  fingerprint(text: string): string {
    return createHmac('sha256', this.signingKey).update(text).digest('base64url');
  }
}

export async function readOrMakeKey(dataDir: string): Promise<string> {
  const path = join(dataDir, KEY_FILE);
  if (!existsSync(path)) {
    // Linking fails if the file exists, so servers that start together agree on one whole key.
    const draft = `${path}.${randomToken()}.part`;
    await writeFile(draft, randomToken(), { mode: 0o600, flush: true });
    await link(draft, path).catch((error: unknown) => {
      if (!existsSync(path)) throw error;
    });
    await rm(draft);
  }
  return (await readFile(path, 'utf8')).trim();
}
