import { DEFECT_TYPES, type DefectType } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from './ChoiceTiles';
import { DefectTypeGlyph } from './DefectTypeGlyph';

interface TypeTilesProps {
  value: DefectType | null;
  onChange: (type: DefectType) => void;
  error?: string | undefined;
  testID: string;
}

export function TypeTiles(props: TypeTilesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceTiles
      {...props}
      label={t('capture.defect.type')}
      tiles={DEFECT_TYPES.map((value) => ({
        value,
        label: t(`terms.defectType.${value}`),
        picture: (colour) => <DefectTypeGlyph type={value} colour={colour} />,
      }))}
    />
  );
}
