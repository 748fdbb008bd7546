import { isPlainObject } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

function getItemKey(item: unknown, index: number): unknown {
  return isPlainObject(item) && 'id' in item ? item.id : index;
}

/**
 * Returns a value equal to `next` that reuses the unchanged parts of `previous`, so that memoised
 * rows do not render again. Unlike RTK Query's own sharing, it matches array items by `id`: an
 * inserted row does not replace every row after it.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  let shared: unknown = next;
  if (Array.isArray(previous) && Array.isArray(next)) {
    const previousItems = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
    shared = next.map((item, index) =>
      shareStructure(previousItems.get(getItemKey(item, index)), item),
    );
  } else if (isPlainObject(previous) && isPlainObject(next)) {
    const previousFields = previous as Record<string, unknown>;
    shared = Object.fromEntries(
      Object.entries(next).map(([key, value]) => [key, shareStructure(previousFields[key], value)]),
    );
  } else {
    return next;
  }
  return (shallowEqual(previous, shared) ? previous : shared) as Value;
}
