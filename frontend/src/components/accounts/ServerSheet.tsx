import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { serverAddressSchema, type AddressFault } from '@/src/application/session/server-address';
import { useAppCore } from '@/src/context/app-core';
import { useForm } from '@/src/hooks/use-form';
import { allowsPlainHttp } from '@/src/services/default-server';
import { Button, Sheet, TextField } from '../ui';

export function ServerSheet({
  current,
  onClose,
}: {
  current: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppCore();
  const form = useForm(
    { address: current },
    {
      schema: z.object({ address: serverAddressSchema(allowsPlainHttp) }),
      messages: { address: (fault) => t(`auth.server.${fault as AddressFault}`) },
    },
  );
  const save = (): void =>
    form.submit(({ address }) => {
      preferences.setState({ serverAddress: address });
      onClose();
    });

  return (
    <Sheet
      isOpen
      title={t('auth.server.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} testID="server-save" />}
    >
      <TextField
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        {...form.text('address')}
        onSubmitEditing={save}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        testID="server-address"
      />
    </Sheet>
  );
}
