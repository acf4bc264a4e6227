import { isProblem, LIMITS, MIN_PASSWORD_LENGTH } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePasswordForm, type EntryFault } from '@/src/hooks/use-password-form';
import { space } from '@/src/theme';
import { BlankSlate, Button, Column, ErrorNotice, goBack, Page, PasswordField } from '../ui';

const ENTRIES = ['current', 'new', 'confirm'] as const;
const RULES = { length: MIN_PASSWORD_LENGTH };

function PasswordChanged(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page footer={<Button label={t('common.done')} onPress={goBack} testID="password-done" />}>
      <BlankSlate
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
  const { form, change } = usePasswordForm();
  const submit = (): void => {
    if (!change.isPending) void form.handleSubmit((entries) => change.mutate(entries))();
  };
  const faultText = (fault: EntryFault): string =>
    fault === 'wrong'
      ? t('errors.wrong_current_password')
      : t(`account.password.faults.${fault}`, RULES);

  if (change.isSuccess) return <PasswordChanged />;
  const footer = (
    <>
      <ErrorNotice
        error={isProblem(change.error, 'wrong_current_password') ? null : change.error}
      />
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
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
                <PasswordField
                  ref={ref}
                  label={t(`account.password.${name}`)}
                  hint={name === 'new' ? t('account.password.rules', RULES) : undefined}
                  error={error && faultText(error.type as EntryFault)}
                  value={value}
                  onChangeText={onChange}
                  autoComplete={name === 'current' ? 'current-password' : 'new-password'}
                  maxLength={LIMITS.passwordLength}
                  returnKeyType={next ? 'next' : 'go'}
                  submitBehavior="submit"
                  onSubmitEditing={next ? () => form.setFocus(next) : submit}
                  testID={`password-${name}`}
                />
              )}
            />
          );
        })}
      </Column>
    </Page>
  );
}
