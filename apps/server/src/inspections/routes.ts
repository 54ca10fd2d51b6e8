import {
  field,
  inspectionPatchSchema,
  inspectionQuery,
  inspectionSchema,
  MOST_DAMAGES,
  newInspectionSchema,
  pageOf,
  PHOTO_LIMITS,
} from '@fleet/domain';
import * as z from 'zod';
import type { Api } from '../http/api';
import { Download } from '../http/transfers';
import { addInspection, correctInspection } from './inspections';
import { addPhoto, preparePhoto, readPhoto } from './photos';
import { listInspections, photoPath, readInspection } from './queries';

const photoFields = z.object({
  damageIndex: z.coerce
    .number('Say which damage the photo shows, counting from 0.')
    .pipe(field.wholeNumber(0, MOST_DAMAGES - 1)),
});

export function inspectionRoutes(api: Api): void {
  const { files } = api.services;

  api.read({
    url: '/inspections',
    summary: 'List inspections, newest first',
    query: inspectionQuery,
    response: pageOf(inspectionSchema),
    run: (scope, { query }) => listInspections(scope, query),
  });
  api.write({
    method: 'POST',
    url: '/inspections',
    summary: 'Save an inspection, which starts or completes its booking',
    body: newInspectionSchema,
    response: inspectionSchema,
    status: 201,
    write: (tx, { body }) => addInspection(tx, body),
    answer: readInspection,
  });
  api.read({
    url: '/inspections/:id',
    summary: 'Read an inspection',
    response: inspectionSchema,
    run: (scope, { params }) => readInspection(scope, params.id),
  });
  api.write({
    method: 'PATCH',
    url: '/inspections/:id',
    summary: 'Correct an inspection’s readings or checklist',
    body: inspectionPatchSchema,
    response: inspectionSchema,
    write: (tx, { params, body }) => correctInspection(tx, params.id, body),
    answer: readInspection,
  });
  api.write({
    method: 'POST',
    url: '/inspections/:id/photos',
    summary: 'Add a photo to a damage',
    upload: { fields: photoFields, mostBytes: PHOTO_LIMITS.bytes },
    response: z.object({ path: z.string() }),
    status: 201,
    prepare: async (scope, { params, upload }) => {
      await scope.get('inspections', params.id);
      return preparePhoto(upload.file);
    },
    write: (tx, { params, upload }, photo) =>
      addPhoto(tx, files, { inspectionId: params.id, ...upload.fields }, photo),
    answer: async (_scope, name, { params }) => ({ path: photoPath(params.id, name) }),
  });
  api.read({
    url: '/inspections/:id/photos/:name',
    summary: 'A damage photo',
    response: 'image/jpeg',
    run: async (scope, { params }) =>
      new Download(await readPhoto(scope, files, params.id, params.name), params.name),
  });
}
