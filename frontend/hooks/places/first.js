import { useState } from 'react';

/** The first value that there is, whatever comes after it. */
export function useFirst(value) {
  const [first, setFirst] = useState(value);
  if (value && !first) setFirst(value);
  return first;
}
