import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../app/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { resumeSignIn, signIn } from './sessionThunks';

/** Starts a sign-in on request, and completes one whose redirect arrives as a link. */
export function useSignIn() {
  const dispatch = useDispatch();
  const { browserSheet } = useServices();
  const { runAction, isRunning, error } = useAsyncAction();
  const handleLink = useEffectEvent((url) => runAction(() => dispatch(resumeSignIn(url))));

  useEffect(() => browserSheet.subscribeToLinks((url) => handleLink(url)), [browserSheet]);

  return {
    startSignIn: () => runAction(() => dispatch(signIn())),
    isSigningIn: isRunning,
    hasFailed: error !== null,
  };
}
