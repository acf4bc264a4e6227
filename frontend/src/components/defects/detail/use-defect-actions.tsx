import {
  awaitsReview,
  awaitsWorkOrder,
  isOpenDefect,
  isProblem,
  may,
  SECOND_MS,
  undoTimeLeftMs,
  type Defect,
  type ReviewStep,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReviewStep } from '@/src/hooks/defects/use-defect';
import { useQueueUpdate } from '@/src/hooks/defects/use-defect-updates';
import { useRefusalText } from '@/src/hooks/defects/use-defect-words';
import { useAccount, useOnline, useSession } from '@/src/hooks/use-session';
import { Button, Notice, Row } from '../../ui';
import { DecisionButtons } from '../DecisionButtons';
import { UpdateButton } from '../update/UpdateButton';

/** Counts down only while there is a decision to take back. */
function useUndoSeconds(defect: Defect | undefined): number {
  const { now } = useSession();
  const { user } = useAccount();
  const [ticks, setTicks] = useState(0);
  const leftMs = defect?.decidedAt
    ? undoTimeLeftMs({ ...defect, decidedAt: Date.parse(defect.decidedAt) }, user.id, now())
    : 0;
  const isCounting = leftMs > 0;
  useEffect(() => {
    const timer = isCounting ? setTimeout(() => setTicks(ticks + 1), SECOND_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isCounting, ticks]);
  return Math.floor(leftMs / SECOND_MS);
}

/** The footer of Defect Detail: only what this user can do to the defect as it stands. Null for nothing. */
export function useDefectActions(id: string, defect: Defect | undefined): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const online = useOnline();
  const refusalText = useRefusalText();
  const step = useReviewStep(id);
  const queueUpdate = useQueueUpdate();
  const undoSeconds = useUndoSeconds(defect);
  if (!defect) return null;

  const { openWorkOrderId } = defect;
  const canDecide = awaitsReview(defect) && may(role, 'review_defect');
  const canUndo = undoSeconds > 0 && may(role, 'review_defect');
  const canReopen =
    defect.status === 'rejected' &&
    defect.source === 'ai' &&
    may(role, 'reopen_defect') &&
    !canUndo;
  const canOrder = awaitsWorkOrder(defect) && may(role, 'manage_work_order');
  const needsServer = canDecide || canUndo || canReopen || canOrder;
  const canUpdate = isOpenDefect(defect) && may(role, 'update_defect');
  const canRestore = Boolean(defect.withdrawn) && may(role, 'restore_defect');
  if (!(needsServer || canUpdate || canRestore || openWorkOrderId || step.error)) return null;

  const busyWith = step.isPending ? step.variables.action : undefined;
  const statusOf = (action: ReviewStep['action']): 'pending' | 'idle' =>
    busyWith === action ? 'pending' : 'idle';
  const isWorthRetrying = online && !(isProblem(step.error) && step.error.status < 500);
  return (
    <>
      {step.error && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={refusalText(step.error)}
          testID="defect-refusal"
        >
          {isWorthRetrying && (
            <Button
              compact
              kind="tinted"
              icon="rotate-cw"
              label={t('common.retry')}
              onPress={() => step.mutate(step.variables)}
              testID="defect-retry"
            />
          )}
        </Notice>
      )}
      {needsServer && !online && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t('defects.needsConnection')}
          testID="defect-offline"
        />
      )}
      {canDecide && (
        <DecisionButtons key={id} defect={defect} busyWith={busyWith} onDecide={step.mutate}>
          <UpdateButton defect={defect} compact kind="bare" style={styles.half} />
        </DecisionButtons>
      )}
      {canOrder && (
        <Button
          icon="tool"
          label={t('defects.createOrder')}
          disabled={!online}
          onPress={() => router.push({ pathname: '/work-orders/new', params: { defectId: id } })}
          testID="defect-create-order"
        />
      )}
      {openWorkOrderId && (
        <Button
          kind="tinted"
          tone="action"
          icon="clipboard"
          label={t('defects.openOrder')}
          onPress={() => router.push(`/work-orders/${openWorkOrderId}`)}
          testID="defect-open-order"
        />
      )}
      {canReopen && (
        <Button
          kind="tinted"
          tone="action"
          icon="rotate-ccw"
          label={t('defects.reopen')}
          status={statusOf('reopened')}
          disabled={!online}
          onPress={() => step.mutate({ action: 'reopened' })}
          testID="defect-reopen"
        />
      )}
      {canRestore && (
        <Button
          kind="tinted"
          tone="action"
          icon="rotate-ccw"
          label={t('defects.update.choice.restore')}
          onPress={() => void queueUpdate({ defectId: id, kind: 'restore' })}
          testID="defect-restore"
        />
      )}
      {canUpdate && !canDecide && !canUndo && (
        <UpdateButton defect={defect} kind={canOrder || openWorkOrderId ? 'tinted' : 'main'} />
      )}
      {canUndo && (
        <Row gap={12}>
          <Button
            compact
            kind="bare"
            icon="corner-up-left"
            label={t('defects.undoWithin', { seconds: undoSeconds })}
            accessibilityLabel={t('defects.undo')}
            status={statusOf('undone')}
            disabled={!online}
            onPress={() => step.mutate({ action: 'undone' })}
            style={styles.half}
            testID="defect-undo"
          />
          {canUpdate && <UpdateButton defect={defect} compact kind="bare" style={styles.half} />}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
