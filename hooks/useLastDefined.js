import {useState} from 'react';

/**
 * Returns `value`, or its last truthy value once it is gone. A screen whose record was just
 * deleted or completed keeps its content while it animates out.
 */
export function useLastDefined(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value || lastValue;
}
