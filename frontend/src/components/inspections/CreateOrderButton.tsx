import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '@/src/hooks/use-session';
import { Button, type ButtonProps } from '../ui';

/** Nothing for a role that issues no orders. */
export function CreateOrderButton({
  assetId,
  ...look
}: Pick<ButtonProps, 'kind' | 'style'> & { assetId: string }): ReactNode {
  const { t } = useTranslation();
  if (!useMay('manage_work_order')) return null;
  return (
    <Button
      {...look}
      label={t('orders.form.create')}
      onPress={() => router.push(`/work-orders/new?assetId=${assetId}`)}
      testID={`asset-order-${assetId}`}
    />
  );
}
