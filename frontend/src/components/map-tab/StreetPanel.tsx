import type { StreetSection } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StreetView } from '@/src/hooks/streets/use-street';
import { PanelHeading } from '../map/PanelHeading';
import { openFindingsLink, openText, streetSubtitle } from '../streets/street-words';
import { ConditionTag, SeverityCounts, StreetFigures } from '../streets/StreetFigures';
import { AppText, Button, Card, Column, DataAge, Row } from '../ui';
import { PanelFallback } from './PanelFallback';

interface StreetPanelProps extends StreetView {
  /** The tile's, which is known before the street itself. */
  name: string;
  stretch: StreetSection | undefined;
}

function Stretch({ nearName, openBySeverity, condition }: StreetSection): ReactElement {
  const { t } = useTranslation();
  const near = nearName && t('streets.near', { name: nearName });
  return (
    <Card padding="row" testID="street-stretch">
      <Row spread>
        <Column fill gap={2}>
          <AppText variant="label">{t('streets.stretch')}</AppText>
          <AppText variant="small" tone="muted">
            {[openText(t, openBySeverity), near].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <ConditionTag condition={condition} />
      </Row>
    </Card>
  );
}

/** The whole street first, and the stretch that was tapped second. */
export function StreetPanel({ name, street, stretch, query }: StreetPanelProps): ReactElement {
  const { t } = useTranslation();
  if (!street)
    return (
      <>
        <PanelHeading title={name || t('streets.street')} />
        <PanelFallback query={query} />
      </>
    );
  const { id, openBySeverity } = street;
  return (
    <>
      <PanelHeading
        title={street.name || t('common.unnamedRoad')}
        lines={[streetSubtitle(t, street)]}
      />
      <DataAge query={query} />
      <StreetFigures street={street} />
      {stretch ? <Stretch {...stretch} /> : <SeverityCounts counts={openBySeverity} />}
      <Row wrap>
        {openBySeverity.some(Boolean) && (
          <Button
            kind="tinted"
            label={t('map.panel.itsDefects')}
            onPress={() => router.navigate(openFindingsLink(id))}
            style={styles.half}
            testID="map-panel-defects"
          />
        )}
        <Button
          label={t('map.panel.openStreet')}
          onPress={() => router.push(`/streets/${id}`)}
          style={styles.half}
          testID="map-panel-open"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
