import type { Assignment, LatLng } from '@road-inspect/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { TeamsNearestVehicle } from '../../fleet/TeamsNearestVehicle';
import { AppText, ErrorNotice, Notice, Sheet } from '../../ui';
import { AssignmentPicker } from './AssignmentPicker';

interface AssignmentSheetProps<Reply, Input> {
  title: string;
  subject: string;
  /** Who has the work now. */
  current: Assignment;
  /** The team to show first, if not the current one. */
  firstTeamId?: string | undefined;
  mutation: UseMutationResult<Reply, Error, Input>;
  requestFor(assignment: Assignment): Input;
  outcomeOf(reply: Reply): string;
  onClose(): void;
  /** Where the work is, to show each team's nearest vehicle. */
  place?: LatLng | null;
}

/** None are left after a colleague's reassignment, or a first try whose reply was lost. */
export function assignedText(t: TFunction, count: number): string {
  return count > 0 ? t('orders.stranded.moved', { count }) : t('orders.stranded.noneLeft');
}

/** One tap on a person, of any team, gives them the work. */
export function AssignmentSheet<Reply, Input>({
  title,
  subject,
  current,
  firstTeamId,
  mutation,
  requestFor,
  outcomeOf,
  onClose,
  place,
}: AssignmentSheetProps<Reply, Input>): ReactNode {
  const { t } = useTranslation();
  const [teamId, showTeam] = useState(firstTeamId ?? current.teamId);
  const [chosen, setChosen] = useState(current);
  const marked = mutation.isPending ? chosen : current;

  const tell = (reply: Reply): void => showToast({ tone: 'live', message: outcomeOf(reply) });
  const send = useLastingSave(mutation, {
    onSaved(reply) {
      onClose();
      tell(reply);
    },
    onSavedElsewhere: tell,
  });

  function choose(assignment: Assignment): void {
    if (mutation.isPending) return;
    setChosen(assignment);
    send(requestFor(assignment));
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        mutation.isPending ? (
          <Notice icon="upload-cloud" message={t('orders.assign.saving')} testID="assign-saving" />
        ) : (
          mutation.isError && <ErrorNotice error={mutation.error} />
        )
      }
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
