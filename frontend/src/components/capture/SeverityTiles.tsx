import { SEVERITIES } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, SeverityBadge } from '../ui';
import { ChoiceTiles } from './ChoiceTiles';

interface SeverityTilesProps {
  value: number | null;
  onChange: (severity: number) => void;
  error?: string | undefined;
  testID: string;
}

export function SeverityTiles(props: SeverityTilesProps): ReactNode {
  const { t } = useTranslation();
  const tiles = SEVERITIES.map((value) => ({
    value: value as number,
    label: `${value} · ${t(`terms.severity.${value}`)}`,
    picture: () => <SeverityBadge severity={value} size={34} />,
  }));
  const chosen = tiles.find(({ value }) => value === props.value)?.label;
  return (
    <ChoiceTiles
      {...props}
      isBare
      label={t('common.severity')}
      trailing={<AppText variant="label">{chosen}</AppText>}
      tiles={tiles}
    />
  );
}
