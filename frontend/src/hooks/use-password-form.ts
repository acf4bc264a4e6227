import { isProblem, passwordFault, type PasswordFault } from '@road-inspect/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useForm, type FieldErrors, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useApi } from './use-session';

export interface PasswordEntries {
  current: string;
  new: string;
  confirm: string;
}

/** Each error's `type` is one of these. */
export type EntryFault = PasswordFault | 'required' | 'wrong' | 'mismatch';

const checkEntries: Resolver<PasswordEntries> = (values) => {
  const errors: FieldErrors<PasswordEntries> = {};
  const fault = passwordFault(values.new, values.current);
  if (values.current === '') errors.current = { type: 'required' };
  if (fault) errors.new = { type: fault };
  if (values.confirm !== values.new) errors.confirm = { type: 'mismatch' };
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
};

export function usePasswordForm(): {
  form: UseFormReturn<PasswordEntries>;
  change: UseMutationResult<void, Error, PasswordEntries>;
} {
  const api = useApi();
  const form = useForm({
    resolver: checkEntries,
    defaultValues: { current: '', new: '', confirm: '' },
  });
  const change = useMutation({
    async mutationFn({ confirm: _confirm, ...passwords }: PasswordEntries) {
      await api.changePassword(passwords);
    },
    onError(error) {
      if (isProblem(error, 'wrong_current_password'))
        form.setError('current', { type: 'wrong' }, { shouldFocus: true });
    },
    // The passwords leave memory with the screen.
    gcTime: 0,
  });
  return { form, change };
}
