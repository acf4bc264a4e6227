import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseServerAddress } from '@/src/application/session/server-address';
import { useAppCore } from '@/src/context/app-core';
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
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string>();

  function save(): void {
    const result = parseServerAddress(typed, allowsPlainHttp);
    if ('fault' in result) return setError(t(`auth.server.${result.fault}`));
    preferences.setState({ serverAddress: result.address });
    onClose();
  }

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
        error={error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        testID="server-address"
      />
    </Sheet>
  );
}
