import type { Defect } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenNeighbours } from '@/src/hooks/defects/use-open-neighbours';
import { useFormat } from '@/src/hooks/use-format';
import { radii } from '@/src/theme';
import { AppText, Card, Column, Field, Icon, QueryFallback, Row, Touchable } from '../../ui';
import { DefectSummary } from '../DefectCard';

/** Two reports of one pothole lie further apart than two camera passes do. */
const RADIUS_M = 50;

interface KeptDefectFieldProps {
  defect: Defect;
  value: string | null;
  onChange: (id: string) => void;
}

export function KeptDefectField({ defect, value, onChange }: KeptDefectFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, query, isPartial } = useOpenNeighbours(defect, RADIUS_M);
  const label = t('defects.update.keep');
  const remark = isPartial
    ? t('findings.partial')
    : items?.length === 0 &&
      t('defects.update.noneNearby', { distance: format.distance(RADIUS_M) });
  return (
    <Field label={label}>
      {!items && <QueryFallback query={query} />}
      {remark && (
        <AppText variant="small" tone="warning">
          {remark}
        </AppText>
      )}
      <Column role="radiogroup" aria-label={label}>
        {items?.map((other) => {
          const isOn = other.id === value;
          return (
            <Touchable
              key={other.id}
              role="radio"
              aria-checked={isOn}
              onPress={() => onChange(other.id)}
              style={{ borderRadius: radii.md }}
              testID={`update-keep-${other.id}`}
            >
              <Card padding="row" edge={isOn ? 'action' : undefined}>
                <Row>
                  <Column fill>
                    <DefectSummary defect={other} origin={defect} photoSize={88} />
                  </Column>
                  <Icon name={isOn ? 'check-circle' : 'circle'} tone={isOn ? 'action' : 'muted'} />
                </Row>
              </Card>
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}
