import { startTransition, useEffect, useState } from 'react';

/** Trails a value by a frame. useDeferredValue would start its work before that frame was painted. */
export function useAfterPaint<Value extends object>(value: Value): Value {
  const [trailing, setTrailing] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setTrailing(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return trailing;
}
