import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FindingsFilter } from '@/src/application/findings/findings-filter';
import { useSavedAreas } from '@/src/hooks/saved-areas/use-saved-areas';
import { Button, Notice } from '../ui';

const SHOWN_AREAS = 3;

/** With no answer from the server: says that the list is the phone's own, and leads to each saved area's part of it. */
export function PartialListNotice({
  filter,
  onChange,
}: {
  filter: FindingsFilter;
  onChange(filter: FindingsFilter): void;
}): ReactNode {
  const { t } = useTranslation();
  const areas = useSavedAreas().areas ?? [];
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message={t('findings.partial')}
      testID="findings-partial"
    >
      {!filter.bounds &&
        areas
          .slice(0, SHOWN_AREAS)
          .map(({ id, name, bounds }) => (
            <Button
              key={id}
              compact
              kind="tinted"
              icon="map"
              label={name ? t('offline.areas.around', { road: name }) : t('offline.areas.unnamed')}
              onPress={() => onChange({ ...filter, bounds })}
              testID="findings-saved-area"
            />
          ))}
    </Notice>
  );
}
