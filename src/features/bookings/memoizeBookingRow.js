import { memo } from 'react';
import { shallowEqual } from 'react-redux';

function areRowPropsEqual({ booking: previous, ...previousProps }, { booking: next, ...nextProps }) {
  if (!shallowEqual(previousProps, nextProps)) return false;
  return previous === next || JSON.stringify(previous) === JSON.stringify(next);
}

/**
 * Like `memo`, but compares the `booking` prop by value. RTK Query shares unchanged objects by array index,
 * so removing one booking from a list gives every later one a new identity.
 */
export function memoizeBookingRow(Row) {
  return memo(Row, areRowPropsEqual);
}
