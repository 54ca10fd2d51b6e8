import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { invalid, tooLarge } from '../errors';
import { invalidInput } from './errors';

/** A file as a route's answer. */
export class Download {
  constructor(
    readonly bytes: Buffer | string,
    readonly fileName: string,
  ) {}

  send(reply: FastifyReply, contentType: string): FastifyReply {
    const safeName = this.fileName.replace(/[^\w.-]+/g, '-');
    const disposition = /pdf|image/.test(contentType) ? 'inline' : 'attachment';
    return reply
      .type(contentType)
      .header('Content-Disposition', `${disposition}; filename="${safeName}"`)
      .send(this.bytes);
  }
}

export interface UploadSpec<Fields> {
  /** The other parts, which arrive as text. */
  fields: z.ZodType<Fields>;
  mostBytes: number;
}

export interface Upload<Fields> {
  file: Buffer;
  fileName: string;
  fields: Fields;
}

export async function readUpload<Fields>(
  request: FastifyRequest,
  spec: UploadSpec<Fields>,
): Promise<Upload<Fields>> {
  const given = new Map<string, unknown>();
  let received: Omit<Upload<Fields>, 'fields'> | undefined;
  try {
    const limits = { fileSize: spec.mostBytes, files: 1, fields: 20, fieldSize: 64 * 1024 };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') received = { file: await part.toBuffer(), fileName: part.filename };
      else
        given.set(part.fieldname, typeof part.value === 'string' ? part.value : JSON.stringify(part.value));
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(`This file is over the limit of ${Math.round(spec.mostBytes / 1024 / 1024)} MB.`);
    }
    received = undefined;
  }
  if (!received) throw invalid({ file: 'Send one file, as multipart/form-data.' });

  const { data, error } = spec.fields.safeParse(Object.fromEntries(given));
  if (error) throw invalidInput(error.issues.map(({ path, message }) => ({ path: path.join('.'), message })));
  return { ...received, fields: data };
}
