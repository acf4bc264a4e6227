import type { UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { showToast } from '@/src/context/overlays';
import { useErrorText } from './use-error-text';

interface Outcomes<Reply> {
  onSaved: (reply: Reply) => void;
  /** In place of `onSaved`, once the user has left. */
  onSavedElsewhere?: (reply: Reply) => void;
}

/** Sends a slow change whose outcome is told even if the user has left its screen by then. */
export function useLastingSave<Reply, Input>(
  mutation: UseMutationResult<Reply, Error, Input>,
  { onSaved, onSavedElsewhere = onSaved }: Outcomes<Reply>,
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
