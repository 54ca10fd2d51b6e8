import {
  DAY_MS,
  REVIEW_KINDS,
  type PageQuery,
  type Review,
  type ReviewPage,
  type ReviewResolved,
} from '@fleet/domain';
import { LRUCache } from 'lru-cache';
import { countDuplicates, openPairs } from '../../clients/duplicates';
import { letOthersRun } from '../../db/batches';
import type { Scope, Write } from '../../db/scope';
import { invalid, Refusal } from '../../errors';
import { pageBy, smallestFirst } from '../in-memory-page';
import { wordingOf, type Choice, type Matter } from './matter';
import { overlapMatters } from './overlaps';
import { questionMatters } from './questions';
import { DUPLICATE_PREFIX, duplicateMatter, vehicleMatters } from './records';

const FEWEST_IN_A_GROUP = 3;

/** One matter in place of many. It offers the choices that its group names, and carries each out on all. */
function groupMatter(group: NonNullable<Matter['group']>, first: Matter, members: Matter[]): Matter {
  const forAll = (shared: Choice, label: string): Choice => ({
    ...shared,
    label,
    carryOut: async (tx) => {
      const joinIds: string[] = [];
      for (const { choices } of members) {
        const done = await choices.find(({ choice }) => choice === shared.choice)?.carryOut(tx);
        joinIds.push(...(done?.joinIds ?? []));
        await letOthersRun();
      }
      return { joinIds };
    },
  });
  return {
    // With the count in its id, a group that has grown since it was shown is not decided unseen.
    id: `${group.id}-${members.length}`,
    kind: first.kind,
    at: members.reduce((latest, member) => Math.max(latest, member.at), 0),
    count: members.length,
    bookingIds: members.flatMap((member) => member.bookingId ?? []),
    choices: first.choices.flatMap((shared) => {
      const label = group.labels[shared.choice];
      return label ? [forAll(shared, label)] : [];
    }),
    words: () => group.words(members.length),
  };
}

function grouped(matters: readonly Matter[]): Matter[] {
  const groups = new Map<string, Matter[]>();
  for (const matter of matters) {
    const key = matter.group?.id ?? matter.id;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(matter);
  }
  return [...groups.values()].flatMap((members) => {
    const [first] = members;
    return first?.group && members.length >= FEWEST_IN_A_GROUP
      ? [groupMatter(first.group, first, members)]
      : members;
  });
}

async function importMatters(scope: Scope): Promise<Matter[]> {
  const wording = await wordingOf(scope);
  return [
    ...(await questionMatters(scope, wording)),
    ...(await overlapMatters(scope, wording)),
    ...(await vehicleMatters(scope)),
  ];
}

const duplicateMatters = async (scope: Scope) =>
  (await openPairs(scope)).map((pair) => duplicateMatter(scope, pair));

async function present({
  at,
  words,
  group,
  choices,
  count = 1,
  bookingIds,
  ...same
}: Matter): Promise<Review> {
  return {
    ...same,
    ...(await words()),
    count,
    bookingIds: bookingIds ?? (same.bookingId ? [same.bookingId] : []),
    choices: choices.map(({ choice }) => choice),
    options: choices.map(({ carryOut, ...option }) => option),
  };
}

export async function listReviews(scope: Scope, query: PageQuery): Promise<ReviewPage> {
  const matters = [...grouped(await importMatters(scope)), ...(await duplicateMatters(scope))];
  // Counted from midnight, so that the order holds from one page to the next.
  const today = scope.now - (scope.now % DAY_MS);
  const sortKey = ({ kind, at, id }: Matter) =>
    REVIEW_KINDS.indexOf(kind).toString(36) + smallestFirst(Math.abs(at - today)) + id;
  const { items, next } = pageBy(matters, sortKey, query);
  return { items: await Promise.all(items.map(present)), next, total: matters.length };
}

// Every device polls the count, and it can only change with the business's clock, or as rentals grow old.
const counts = new LRUCache<string, number>({ max: 1000, ttl: 10 * 60_000 });

export async function countReviews(scope: Scope): Promise<number> {
  const key = `${scope.business.id} ${scope.business.clock}`;
  const count =
    counts.get(key) ?? grouped(await importMatters(scope)).length + (await countDuplicates(scope));
  if (!counts.has(key)) counts.set(key, count);
  return count;
}

/** Duplicates are read from a cache that must not be used inside a write, so they are found before it. */
export async function findDuplicateMatter(scope: Scope, id: string): Promise<Matter | undefined> {
  return id.startsWith(DUPLICATE_PREFIX)
    ? (await duplicateMatters(scope)).find((matter) => matter.id === id)
    : undefined;
}

export async function resolveReview(
  tx: Write,
  id: string,
  chosen: string,
  duplicate?: Matter,
): Promise<ReviewResolved> {
  const single = duplicate ? [duplicate] : await importMatters(tx);
  const matter = [...single, ...grouped(single)].find((candidate) => candidate.id === id);
  if (!matter)
    throw new Refusal(404, 'not_found', 'This has been decided already, or has changed since it was shown.');
  const found = matter.choices.find(({ choice }) => choice === chosen);
  if (!found)
    throw invalid({ choice: `Use one of: ${matter.choices.map(({ choice }) => choice).join(', ')}.` });
  return { joinIds: [], mergeId: null, ...(await found.carryOut(tx)) };
}
