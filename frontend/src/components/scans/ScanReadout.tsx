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
          value: t('scans.millimetres', { value: number(depthMm) }),
          testID: 'scan-depth',
        },
        {
          label: t('scans.area'),
          value: t('scans.squareCentimetres', { value: number(areaCm2) }),
          testID: 'scan-area',
        },
        {
          label: t('scans.volume'),
          value: t('scans.litres', { value: number(volumeL, volumeL < 1 ? 3 : 1) }),
          testID: 'scan-volume',
        },
      ]}
    />
  );
}
