import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { knownAssetType } from '@/src/application/map/network-drawings';

/** A known type in the user's language, and any other as the organization wrote it. */
export function useAssetTypeName(): (type: string) => string {
  const { t } = useTranslation();
  return useCallback(
    (type) => {
      const known = knownAssetType(type);
      if (known) return t(`terms.assetType.${known}`);
      const words = type.replaceAll('_', ' ');
      return words.charAt(0).toUpperCase() + words.slice(1);
    },
    [t],
  );
}
