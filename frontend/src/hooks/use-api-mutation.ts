import type { AppEndpointName, InputOf, OutputOf } from '@road-inspect/domain';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from './use-session';

export type ApiMutation<Name extends AppEndpointName> = UseMutationResult<
  OutputOf<Name>,
  Error,
  InputOf<Name>
>;

/** A change that needs a connection. Work from the field goes through the outbox instead. */
export function useApiMutation<Name extends AppEndpointName>(
  name: Name,
  options?: UseMutationOptions<OutputOf<Name>, Error, InputOf<Name>>,
): ApiMutation<Name> {
  const call = useApi()[name] as unknown as (input: InputOf<Name>) => Promise<OutputOf<Name>>;
  return useMutation({ ...options, mutationFn: (input) => call(input) });
}
