import {
  isProblem,
  LIMITS,
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  type PasswordFault,
} from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isNoAnswer } from '@/src/application/unreachable';
import { useApiMutation } from '@/src/hooks/use-api-mutation';
import { useForm } from '@/src/hooks/use-form';
import { useSession } from '@/src/hooks/use-session';
import { space } from '@/src/theme';
import {
  Button,
  Column,
  EmptyNotice,
  ErrorNotice,
  goBack,
  Notice,
  Page,
  PasswordField,
} from '../ui';

const ENTRIES = ['current', 'new', 'confirm'] as const;
const RULES = { length: MIN_PASSWORD_LENGTH };

const entriesSchema = passwordChangeSchema
  .safeExtend({ confirm: z.string() })
  .refine((entries) => entries.confirm === entries.new, { path: ['confirm'] });

function PasswordChanged(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page footer={<Button label={t('common.done')} onPress={goBack} testID="password-done" />}>
      <EmptyNotice
        icon="check"
        tone="live"
        title={t('account.password.changed')}
        hint={t('account.password.changedHint')}
        testID="password-changed"
      />
    </Page>
  );
}

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { connection } = useSession();
  const form = useForm(
    { current: '', new: '', confirm: '' },
    {
      schema: entriesSchema,
      messages: {
        current: t('account.password.faults.required'),
        new: (fault) => t(`account.password.faults.${fault as PasswordFault}`, RULES),
        confirm: t('account.password.faults.mismatch'),
      },
    },
  );
  const change = useApiMutation('changePassword', {
    onError: (error) => isProblem(error, 'wrong_current_password') && form.focus('current'),
    // The server takes the same change twice, so one lost reply need not trouble the user.
    retry: (failures, error) => failures < 1 && isNoAnswer(error) && connection.online,
    // The passwords leave memory with the screen.
    gcTime: 0,
  });
  const isWrong =
    isProblem(change.error, 'wrong_current_password') &&
    change.variables?.current === form.values.current;
  const submit = (): void =>
    form.submit(
      ({ confirm: _confirm, ...passwords }) => change.isPending || change.mutate(passwords),
    );

  if (change.isSuccess) return <PasswordChanged />;
  const footer = (
    <>
      {isNoAnswer(change.error) ? (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t('account.password.unconfirmed')}
          testID="password-unconfirmed"
        />
      ) : (
        <ErrorNotice
          error={isProblem(change.error, 'wrong_current_password') ? null : change.error}
        />
      )}
      <Button
        label={t('account.password.submit')}
        status={change.isPending ? 'pending' : 'idle'}
        onPress={submit}
        testID="password-submit"
      />
    </>
  );
  return (
    <Page
      heading={{ title: t('account.password.title'), subtitle: t('account.password.subtitle') }}
      footer={footer}
      testID="change-password"
    >
      <Column gap={space.md}>
        {ENTRIES.map((name, index) => {
          const next = ENTRIES[index + 1];
          return (
            <PasswordField
              key={name}
              {...form.text(name)}
              {...(name === 'current' && isWrong && { error: t('errors.wrong_current_password') })}
              label={t(`account.password.${name}`)}
              hint={name === 'new' ? t('account.password.rules', RULES) : undefined}
              autoComplete={name === 'current' ? 'current-password' : 'new-password'}
              maxLength={LIMITS.passwordLength}
              returnKeyType={next ? 'next' : 'go'}
              submitBehavior="submit"
              onSubmitEditing={next ? () => form.focus(next) : submit}
              testID={`password-${name}`}
            />
          );
        })}
      </Column>
    </Page>
  );
}
