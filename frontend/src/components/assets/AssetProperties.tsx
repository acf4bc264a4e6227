import { inspectionDueAt, type Asset } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useAccount } from '@/src/hooks/use-session';
import { Button, Card, Fact } from '../ui';

const FACTS_AT_FIRST = 4;

/** When it is next due, and what the imported file says of it. */
export function AssetProperties({
  asset,
  properties = {},
}: {
  asset: Asset;
  properties: Record<string, string> | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const dueAt = inspectionDueAt(asset, useAccount().organization.intervals);
  const own: [string, string | null][] = [
    [t('assets.nextDue'), dueAt !== null && dueAt > now ? format.date(dueAt) : null],
    [t('assets.sourceId'), asset.externalId],
  ];
  const facts = [...own, ...Object.entries(properties)].filter(([, value]) => value);
  if (facts.length === 0) return null;
  const isCut = !showsAll && facts.length > FACTS_AT_FIRST + 1;
  return (
    <Card testID="asset-properties">
      {(isCut ? facts.slice(0, FACTS_AT_FIRST) : facts).map(([label, value], index) => (
        <Fact key={index} label={label} value={value} />
      ))}
      {isCut && (
        <Button
          compact
          kind="bare"
          tone="action"
          label={t('common.showMore')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
