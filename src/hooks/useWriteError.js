import { useEffect, useState } from 'react';

/** State for the error of a form's last write. It describes the values that were sent, so an edit clears it. */
export function useWriteError({ subscribe }) {
  const [error, setError] = useState(null);

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && setError(null) }),
    [subscribe],
  );

  return [error, setError];
}
