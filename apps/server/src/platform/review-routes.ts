import {
  bookingJoinSchema,
  conflictSchema,
  joinRequestSchema,
  joinUndoneSchema,
  pageOf,
  pageQuery,
  platformDetailsSchema,
  platformStatusSchema,
  reviewDecisionSchema,
  reviewPageSchema,
  reviewResolvedSchema,
  twinConfirmationSchema,
  twinSchema,
  twinsJoinedSchema,
  vehicleSchema,
} from '@fleet/domain';
import { readBooking, readBookings } from '../bookings/queries';
import type { Api } from '../http/api';
import { readVehicle } from '../vehicles/queries';
import { readStatus } from './connection';
import { listTwins, readConflict, readPlatformDetails } from './details';
import { joinBookings, joinTwins } from './joins/join';
import { undoJoin } from './joins/undo';
import { joinVehicle } from './joins/vehicles';
import { countReviews, findDuplicateMatter, listReviews, resolveReview } from './reviews/reviews';

export function reviewRoutes(api: Api): void {
  api.read({
    url: '/platform/status',
    summary: 'The calendar’s warning and the number of reviews, for every member',
    response: platformStatusSchema,
    run: async (scope) => ({ ...(await readStatus(scope)), reviewCount: await countReviews(scope) }),
  });
  api.read({
    url: '/reviews',
    summary: 'What waits for a person’s decision',
    query: pageQuery,
    response: reviewPageSchema,
    run: (scope, { query }) => listReviews(scope, query),
  });
  api.write({
    method: 'POST',
    url: '/reviews/:review/resolve',
    summary: 'Decide a review with one of its choices',
    body: reviewDecisionSchema,
    response: reviewResolvedSchema,
    prepare: (scope, { params }) => findDuplicateMatter(scope, params.review),
    write: (tx, { params, body }, duplicate) => resolveReview(tx, params.review, body.choice, duplicate),
    answer: async (_scope, resolved) => resolved,
  });
  api.write({
    method: 'POST',
    url: '/vehicles/:id/join',
    summary: 'Fold a vehicle that an import added into the one it really is',
    body: joinRequestSchema,
    response: vehicleSchema,
    write: (tx, { params, body }) => joinVehicle(tx, params.id, body.otherId),
    answer: (scope, _receipt, { body }) => readVehicle(scope, body.otherId),
  });
}

export function rentalRoutes(api: Api): void {
  api.read({
    url: '/bookings/:id/platform',
    summary: 'How an imported booking was matched, with its charges and payout',
    response: platformDetailsSchema,
    run: (scope, { params }) => readPlatformDetails(scope, params.id),
  });
  api.read({
    url: '/bookings/:id/conflict',
    summary: 'What a booking overlaps, and the ways out',
    response: conflictSchema,
    run: (scope, { params }) => readConflict(scope, params.id),
  });
  api.write({
    method: 'POST',
    url: '/bookings/:id/join',
    summary: 'Join two records of the same rental',
    body: joinRequestSchema,
    response: bookingJoinSchema,
    write: (tx, { params, body }) => joinBookings(tx, params.id, body.otherId),
    answer: async (scope, { keptId, ...joined }) => ({
      ...joined,
      booking: await readBooking(scope, keptId),
    }),
  });
  api.write({
    method: 'POST',
    url: '/booking-joins/:id/undo',
    summary: 'Part two joined records again',
    response: joinUndoneSchema,
    write: (tx, { params }) => undoJoin(tx, params.id),
    answer: async (scope, ids) => ({ bookings: await readBookings(scope, ids) }),
  });
  api.read({
    url: '/platform/twins',
    summary: 'Pairs of bookings that look like one rental',
    query: pageQuery,
    response: pageOf(twinSchema),
    run: (scope, { query }) => listTwins(scope, query),
  });
  api.write({
    method: 'POST',
    url: '/platform/twins/confirm',
    summary: 'Join likely twins all at once',
    body: twinConfirmationSchema.nullish(),
    response: twinsJoinedSchema,
    write: (tx, { body }) => joinTwins(tx, body?.bookingIds),
    answer: async (_scope, joinIds) => ({ joined: joinIds.length, joinIds }),
  });
}
