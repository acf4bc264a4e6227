import type { Asset } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDue } from '@/src/hooks/assets/use-is-due';
import { Tag } from '../ui';

/** Nothing for an asset that is not due. */
export function DueTag({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  return (
    useIsDue()(asset) && <Tag icon="clock" tone="info" label={t('assets.due')} testID="asset-due" />
  );
}
