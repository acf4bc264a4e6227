import type { ScanFigures } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { FigureStrip } from '../ui';

export function ScanReadout({
  scan: { depthMm, areaCm2, volumeL },
}: {
  scan: ScanFigures;
}): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <FigureStrip
      figures={[
        {
          label: t('scans.depth'),
          value: number(depthMm),
          unit: t('scans.millimetres'),
          testID: 'scan-depth',
        },
        {
          label: t('scans.area'),
          value: number(areaCm2),
          unit: t('scans.squareCentimetres'),
          testID: 'scan-area',
        },
        {
          label: t('scans.volume'),
          value: number(volumeL, volumeL < 1 ? 3 : 1),
          unit: t('scans.litres'),
          testID: 'scan-volume',
        },
      ]}
    />
  );
}
