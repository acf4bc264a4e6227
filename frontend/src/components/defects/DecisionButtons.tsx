import type { Defect, ReviewStep, Verdict } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/src/hooks/use-session';
import { Button, Row, useTapGuardFor } from '../ui';
import { CorrectionSheet } from './CorrectionSheet';
import { RejectSheet } from './RejectSheet';

interface DecisionButtonsProps {
  defect: Defect;
  onDecide: (verdict: Verdict) => void;
  /** The decision that is on its way. */
  busyWith?: ReviewStep['action'] | undefined;
  /** Shown beside the Correct button. */
  children?: ReactNode;
}

/** Validate in one tap, reject in two, or correct the AI first. Give it the defect's id as its key. */
export function DecisionButtons({
  defect,
  onDecide,
  busyWith,
  children,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const disabled = !useOnline() || busyWith !== undefined;
  const [sheet, setSheet] = useState<'reject' | 'correct' | null>(null);
  useTapGuardFor(defect.id);
  const close = (): void => setSheet(null);

  function decide(verdict: Verdict): void {
    close();
    onDecide(verdict);
  }

  return (
    <>
      <Row gap={12} style={styles.pair}>
        <Button
          kind="tinted"
          tone="danger"
          icon="x"
          label={t('defects.reject')}
          status={busyWith === 'rejected' ? 'pending' : 'idle'}
          disabled={disabled}
          onPress={() => setSheet('reject')}
          style={styles.main}
          testID="defect-reject"
        />
        <Button
          kind="tinted"
          tone="live"
          icon="check"
          label={t('defects.validate')}
          status={busyWith === 'validated' ? 'pending' : 'idle'}
          disabled={disabled}
          onPress={() => decide({ action: 'validated' })}
          style={styles.main}
          testID="defect-validate"
        />
      </Row>
      <Row gap={12}>
        <Button
          compact
          kind="bare"
          icon="edit-2"
          label={t(children ? 'defects.correct' : 'defects.correctLong')}
          disabled={disabled}
          onPress={() => setSheet('correct')}
          style={styles.minor}
          testID="defect-correct"
        />
        {children}
      </Row>
      <RejectSheet
        isOpen={sheet === 'reject'}
        onReject={(reason) => decide({ action: 'rejected', reason })}
        onClose={close}
      />
      <CorrectionSheet
        isOpen={sheet === 'correct'}
        defect={defect}
        onValidate={(correction) => decide({ action: 'validated', ...correction })}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  main: { flex: 1, minHeight: 60, paddingHorizontal: 10 },
  minor: { flex: 1 },
});
