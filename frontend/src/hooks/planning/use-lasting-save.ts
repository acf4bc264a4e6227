import type { UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { showToast } from '@/src/context/overlays';
import { useErrorText } from '../use-error-text';

/** Sends a slow change whose outcome is told even if the user has left its screen by then. */
export function useLastingSave<Reply, Input>(
  mutation: UseMutationResult<Reply, Error, Input>,
  { onSaved, onSavedElsewhere }: Record<'onSaved' | 'onSavedElsewhere', (reply: Reply) => void>,
): (input: Input) => void {
  const errorText = useErrorText();
  const isFocused = useIsFocused();
  const isHere = useRef(false);
  useEffect(() => {
    isHere.current = isFocused;
    return () => void (isHere.current = false);
  }, [isFocused]);

  return (input) =>
    void mutation.mutateAsync(input).then(
      (reply) => (isHere.current ? onSaved(reply) : onSavedElsewhere(reply)),
      (error: unknown) =>
        isHere.current || showToast({ tone: 'danger', message: errorText(error) }),
    );
}
