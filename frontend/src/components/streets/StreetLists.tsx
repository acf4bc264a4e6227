import { sumOfCounts, type StreetDetail } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { sizes } from '@/src/theme';
import { AssetIcon } from '../map/MapIcon';
import {
  AppText,
  Card,
  Column,
  Icon,
  LinkRow,
  ProgressBar,
  Row,
  Section,
  Tag,
  Touchable,
} from '../ui';
import { openFindingsLink } from './street-words';
import { SeverityCounts } from './StreetFigures';

interface StreetProps {
  street: StreetDetail;
}

export function StreetDefects({
  street: { id, openBySeverity, openByType },
}: StreetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = sumOfCounts(openBySeverity);
  if (total === 0) return null;
  return (
    <Section title={t('map.panel.openDefects')}>
      <Card>
        <Touchable
          onPress={() => router.dismissTo(openFindingsLink(id))}
          style={styles.row}
          testID="street-defects"
        >
          <Column fill>
            <SeverityCounts counts={openBySeverity} />
          </Column>
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
        <View>
          {openByType.map(({ type, count }) => (
            <Touchable
              key={type}
              onPress={() => router.dismissTo(openFindingsLink(id, { type: [type] }))}
              style={styles.row}
              testID={`street-type-${type}`}
            >
              <Column fill gap={4}>
                <Row spread>
                  <AppText variant="small" tone="secondary">
                    {t(`terms.defectType.${type}`)}
                  </AppText>
                  <AppText variant="label" tabular>
                    {format.number(count)}
                  </AppText>
                </Row>
                <View aria-hidden>
                  <ProgressBar
                    fraction={count / total}
                    label={t(`terms.defectType.${type}`)}
                    tone="info"
                  />
                </View>
              </Column>
            </Touchable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

export function StreetOrders({ street: { openOrders, openOrderCount } }: StreetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (openOrderCount === 0) return null;
  return (
    <Section title={t('streets.orders')} trailing={<Tag label={format.number(openOrderCount)} />}>
      <Card padding="none">
        {openOrders.map(({ id, number, title, status, dueDate, nearName }) => (
          <LinkRow
            key={id}
            title={title}
            hint={[
              nearName && t('streets.near', { name: nearName }),
              [
                `#${number}`,
                t(`terms.orderStatus.${status}`),
                dueDate && format.calendarDate(dueDate),
              ]
                .filter(Boolean)
                .join(' · '),
            ]
              .filter(Boolean)
              .join('\n')}
            onPress={() => router.push(`/work-orders/${id}`)}
            testID={`street-order-${id}`}
          />
        ))}
      </Card>
      {openOrderCount > openOrders.length && (
        <AppText variant="small" tone="muted">
          {t('streets.moreOrders', { shown: openOrders.length, total: openOrderCount })}
        </AppText>
      )}
    </Section>
  );
}

export function StreetAssets({ street: { assetsByType } }: StreetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typeName = useAssetTypeName();
  if (assetsByType.length === 0) return null;
  return (
    <Section title={t('map.assets')}>
      <Card testID="street-assets">
        {assetsByType.map(({ type, count, failedCount }) => (
          <Row key={type} gap={12}>
            <AssetIcon type={type} size={32} />
            <Column fill gap={0}>
              <AppText variant="label">{typeName(type)}</AppText>
              {failedCount > 0 && (
                <AppText variant="caption" tone="danger">
                  {t('streets.failed', { total: failedCount })}
                </AppText>
              )}
            </Column>
            <AppText variant="strong" tabular>
              {format.number(count)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
