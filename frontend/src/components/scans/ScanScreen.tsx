import type { Scan } from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import { lazy, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { useScan } from '@/src/hooks/scans/use-scan';
import { space } from '@/src/theme';
import { SimulatedTag } from '../accounts/SimulatedTag';
import { EmptyNotice, Card, Column, LoadOnDemand, Page, QueryFallback } from '../ui';
import { ScanReadout } from './ScanReadout';

// Made anew for each try, since `lazy` remembers a failure.
const newViewer = () => ({ Viewer: lazy(() => import('./MeshViewer')), key: Date.now() });

function MeshCard({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const [{ Viewer, key }, setViewer] = useState(newViewer);
  const unavailable = (
    <EmptyNotice
      icon="box"
      title={t('scans.unavailable')}
      hint={t('scans.unavailableHint')}
      action={{ label: t('common.retry'), onPress: () => setViewer(newViewer) }}
      testID="scan-unavailable"
    />
  );
  return (
    <Card padding="none" style={styles.stage}>
      <LoadOnDemand key={`${key} ${scan.meshUrl}`} whenBroken={unavailable}>
        <Viewer scan={scan} />
      </LoadOnDemand>
    </Card>
  );
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useScan(useLocalSearchParams<{ id: string }>().id);
  const scan = query.data;
  const heading = {
    title: t('scans.title'),
    subtitle: scan && t('scans.scannedOn', { date: format.date(scan.scannedAt) }),
  };
  return (
    <Page heading={heading} barTrailing={<SimulatedTag />} testID="scan">
      {scan ? (
        <Column gap={space.md} style={styles.grow}>
          <Card>
            <ScanReadout scan={scan} />
          </Card>
          <MeshCard scan={scan} />
        </Column>
      ) : (
        <QueryFallback query={query} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, stage: { flexGrow: 1, minHeight: 340 } });
