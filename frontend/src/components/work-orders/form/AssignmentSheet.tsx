import type { Assignment } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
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
  aboutTeam?: (teamId: string) => ReactNode;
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
  aboutTeam,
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
        {aboutTeam?.(teamId)}
      </AssignmentPicker>
    </Sheet>
  );
}
