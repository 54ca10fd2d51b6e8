import { startGetaround, type GetaroundOptions, type GetaroundStandIn } from '@fleet/stand-ins/getaround';
import { afterAll } from 'vitest';

/** A Getaround stand-in for a whole test file. */
export async function useGetaround(options?: GetaroundOptions): Promise<GetaroundStandIn> {
  const getaround = await startGetaround(options);
  afterAll(() => getaround.close());
  return getaround;
}
