import { awaitsWorkOrder, LIMITS, type BacklogDefect } from '@road-inspect/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defectRecords } from '@/src/application/defects/defect-records';
import { showToast } from '@/src/context/overlays';
import { useSession } from '../use-session';

export interface BacklogSelection {
  selected: readonly BacklogDefect[];
  onSelect: (defects: readonly BacklogDefect[], isOn: boolean) => void;
}

const without = (
  held: readonly BacklogDefect[],
  gone: readonly { id: string }[],
): readonly BacklogDefect[] => held.filter(({ id }) => !gone.some((defect) => defect.id === id));

/** The ticked defects. One that gets an order, from anyone, drops out. */
export function useBacklogSelection(): BacklogSelection {
  const { t } = useTranslation();
  const session = useSession();
  const [selected, setSelected] = useState<readonly BacklogDefect[]>([]);
  useEffect(
    () =>
      defectRecords(session).onChange((changed) => {
        const gone = changed.filter((defect) => !awaitsWorkOrder(defect));
        setSelected((held) =>
          without(held, gone).length < held.length ? without(held, gone) : held,
        );
      }),
    [session],
  );

  function onSelect(defects: readonly BacklogDefect[], isOn: boolean): void {
    if (isOn && without(selected, defects).length + defects.length > LIMITS.ordersAtOnce)
      showToast({ tone: 'warning', message: t('planning.tooMany', { most: LIMITS.ordersAtOnce }) });
    else setSelected((held) => [...without(held, defects), ...(isOn ? defects : [])]);
  }
  return { selected, onSelect };
}
