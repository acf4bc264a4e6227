import { defectNumberText } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defectRecords } from '@/src/application/defects/defect-records';
import { choiceOf } from '@/src/application/defects/defect-updates';
import type { PayloadOf, UploadKind } from '@/src/application/outbox/kinds';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { lengthOfPatrol } from '@/src/application/patrol/patrol-track';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { useRecord } from '@/src/hooks/use-records';
import { SeverityBadge, type IconName } from '../ui';

/** What tells a queued item from others of its kind. */
export interface CardWords {
  title?: string | undefined;
  note?: string | undefined;
  leading?: ReactNode;
}

interface KindCard<Kind extends UploadKind> {
  icon: IconName;
  useWords(payload: PayloadOf<Kind>): CardWords;
}

export const KIND_CARDS: { [Kind in UploadKind]: KindCard<Kind> } = {
  defect: {
    icon: 'alert-triangle',
    useWords({ type, severity, note }) {
      const { t } = useTranslation();
      return {
        title: t(`terms.defectType.${type}`),
        note,
        leading: <SeverityBadge severity={severity} size={40} />,
      };
    },
  },
  defect_update: {
    icon: 'edit-3',
    useWords(update) {
      const { t } = useTranslation();
      const { record } = useRecord(defectRecords, update.defectId);
      const what = t(`defects.update.choice.${choiceOf(update)}`);
      return {
        title: [defectNumberText(record?.number), what].filter(Boolean).join(' · '),
        note: update.note,
      };
    },
  },
  patrol: {
    icon: 'compass',
    useWords: ({ fixes }) => ({ title: useFormat().distance(lengthOfPatrol(fixes)) }),
  },
  inspection: {
    icon: 'clipboard',
    useWords({ assetId = null, lat, lng, result, notes }) {
      const { t } = useTranslation();
      const typeName = useAssetTypeName();
      const { data: asset } = useAsset(assetId, { lat, lng });
      return {
        title: assetId
          ? asset && (asset.name || typeName(asset.type))
          : t('capture.inspection.free'),
        note: [t(`terms.inspectionResult.${result}`), notes].filter(Boolean).join(' · '),
      };
    },
  },
  milestone: {
    icon: 'tool',
    useWords({ status, note }) {
      const { t } = useTranslation();
      return { title: status && t(`terms.orderStatus.${status}`), note };
    },
  },
  job_milestone: {
    icon: 'layers',
    useWords({ status, note, milestones }) {
      const { t } = useTranslation();
      const parts = [
        status && t(`terms.orderStatus.${status}`),
        t('jobs.orders', { count: milestones.length }),
      ];
      return { title: parts.filter(Boolean).join(' · '), note };
    },
  },
  asset: {
    icon: 'plus-square',
    useWords({ type, name, note }) {
      const typeName = useAssetTypeName();
      return { title: name || typeName(type), note };
    },
  },
  asset_correction: {
    icon: 'edit-2',
    useWords({ assetId, note }) {
      const typeName = useAssetTypeName();
      const { data: asset } = useAsset(assetId);
      return { title: asset && (asset.name || typeName(asset.type)), note };
    },
  },
};

export function useCardWords<Kind extends UploadKind>({
  kind,
  payload,
}: PendingUpload<Kind>): CardWords {
  const Card: KindCard<Kind> = KIND_CARDS[kind];
  return Card.useWords(payload);
}
