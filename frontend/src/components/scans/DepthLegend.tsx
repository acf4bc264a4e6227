import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { radii, space } from '@/src/theme';
import { DEPTH_COLOURS } from '@/src/theme/depth-colours';
import { AppText, Column, Row } from '../ui';

export function DepthLegend({ depthMm }: { depthMm: number }): ReactNode {
  const { t } = useTranslation();
  const value = useFormat().number(depthMm);
  return (
    <Column gap={space.xs}>
      <LinearGradient
        colors={DEPTH_COLOURS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.ramp}
      />
      <Row spread>
        <AppText variant="caption" tone="muted">
          {t('scans.surface')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {`${value} ${t('scans.millimetres')}`}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ ramp: { height: 6, borderRadius: radii.pill } });
