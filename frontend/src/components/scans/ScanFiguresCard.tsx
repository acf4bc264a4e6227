import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScan } from '@/src/hooks/scans/use-scan';
import { useMay } from '@/src/hooks/use-session';
import { Button, Card, QueryFallback, Section } from '../ui';
import { ScanReadout } from './ScanReadout';

/** Everyone sees a scan's figures; engineers also get a link to its mesh. */
export function ScanFiguresCard({ scanId }: { scanId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useScan(scanId);
  const mayView = useMay('view_scan');
  return (
    <Section title={t('scans.title')}>
      <Card testID="scan-card">
        {query.data ? <ScanReadout scan={query.data} /> : <QueryFallback query={query} />}
        {query.data && mayView && (
          <Button
            kind="tinted"
            icon="box"
            label={t('scans.open')}
            onPress={() => router.push(`/scans/${scanId}`)}
            testID="scan-open"
          />
        )}
      </Card>
    </Section>
  );
}
