import type { Assignment, LatLng } from '@road-inspect/domain';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { showToast } from '@/src/context/overlays';
import { TeamsNearestVehicle } from '../../fleet/TeamsNearestVehicle';
import { AppText, ErrorNotice, Sheet } from '../../ui';
import { AssignmentPicker } from './AssignmentPicker';

interface AssignmentSheetProps {
  title: string;
  subject: string;
  /** Who has the work now. */
  current: Assignment;
  /** The team to show first, if not the current one. */
  firstTeamId?: string | undefined;
  request: { isPending: boolean; error: unknown };
  onChoose(assignment: Assignment): void;
  onClose(): void;
  /** Where the work is, to show each team's nearest vehicle. */
  place?: LatLng | null;
}

/** None are left after a colleague's reassignment, or a first try whose reply was lost. */
export function showReassigned(t: TFunction, count: number): void {
  const message = count > 0 ? t('orders.stranded.moved', { count }) : t('orders.stranded.noneLeft');
  showToast({ tone: count > 0 ? 'live' : 'info', message });
}

/** One tap on a person, of any team, gives them the work. */
export function AssignmentSheet({
  title,
  subject,
  current,
  firstTeamId,
  request,
  onChoose,
  onClose,
  place,
}: AssignmentSheetProps): ReactNode {
  const [teamId, showTeam] = useState(firstTeamId ?? current.teamId);
  const [chosen, setChosen] = useState(current);
  const marked = request.isPending ? chosen : current;

  function choose(assignment: Assignment): void {
    if (request.isPending) return;
    setChosen(assignment);
    onChoose(assignment);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={request.error ? <ErrorNotice error={request.error} /> : null}
      testID="assign-sheet"
    >
      <AppText tone="secondary">{subject}</AppText>
      <AssignmentPicker
        value={marked.teamId === teamId ? marked : { teamId }}
        onChange={choose}
        onShowTeam={showTeam}
      >
        {place && <TeamsNearestVehicle place={place} teamId={teamId} />}
      </AssignmentPicker>
    </Sheet>
  );
}
