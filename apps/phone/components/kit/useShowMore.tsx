import { useState } from 'react';
import { Button } from './Button';

const AT_FIRST = 5;
const STEP = 20;

/** For rows inside a list's header, which is not virtualised: the first few, and a button for more. */
export function useShowMore<Item>(items: readonly Item[], atFirst = AT_FIRST) {
  const [count, setCount] = useState(atFirst);
  const hidden = items.length - count;
  const label = hidden > STEP ? `Show ${STEP} more of ${hidden}` : `Show ${hidden} more`;
  return {
    shown: items.slice(0, count),
    moreButton: hidden > 0 && <Button variant="link" label={label} onPress={() => setCount(count + STEP)} />,
  };
}
