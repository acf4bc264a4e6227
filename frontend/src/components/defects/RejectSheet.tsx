import { LIMITS, REJECT_PRESETS, rejectionSchema, type RejectPreset } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/src/hooks/use-form';
import { Button, Card, LinkRow, Sheet, TextField, type IconName } from '../ui';

const PRESET_ICONS: Record<RejectPreset, IconName> = {
  shadow_or_stain: 'sun',
  manhole_or_drain: 'disc',
  already_repaired: 'tool',
  duplicate: 'copy',
  not_our_road: 'slash',
};

interface RejectSheetProps {
  isOpen: boolean;
  onReject: (reason: string) => void;
  onClose: () => void;
}

/** One tap on a preset rejects. Typed text outlasts the sheet being closed, and a failed send. */
export function RejectSheet({ isOpen, onReject, onClose }: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm(
    { reason: '' },
    { schema: rejectionSchema, messages: { reason: t('defects.reasonRequired') } },
  );
  const rejectWithText = (): void => form.submit(({ reason }) => onReject(reason));

  return (
    <Sheet
      isOpen={isOpen}
      title={t('defects.rejectTitle')}
      onClose={onClose}
      testID="reject-sheet"
      footer={
        <>
          <TextField
            label={t('defects.otherReason')}
            {...form.text('reason')}
            maxLength={LIMITS.noteLength}
            returnKeyType="send"
            onSubmitEditing={rejectWithText}
            testID="reject-reason"
          />
          <Button
            kind="tinted"
            tone="danger"
            icon="x"
            label={t('defects.reject')}
            onPress={rejectWithText}
            testID="reject-confirm"
          />
        </>
      }
    >
      <Card padding="none">
        {REJECT_PRESETS.map((preset) => (
          <LinkRow
            key={preset}
            icon={PRESET_ICONS[preset]}
            title={t(`terms.rejectReason.${preset}`)}
            trailing={null}
            onPress={() => onReject(preset)}
            testID={`reject-${preset}`}
          />
        ))}
      </Card>
    </Sheet>
  );
}
