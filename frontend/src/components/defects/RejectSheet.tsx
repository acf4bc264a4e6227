import { LIMITS, REJECT_PRESETS, rejectionSchema, type RejectPreset } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/src/services/haptics';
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
  const [text, setText] = useState('');
  const [hasTried, setTried] = useState(false);
  const reason = rejectionSchema.safeParse({ reason: text }).data?.reason;

  function rejectWithText(): void {
    setTried(true);
    if (reason) onReject(reason);
    else haptics.error();
  }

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
            value={text}
            maxLength={LIMITS.noteLength}
            returnKeyType="send"
            error={hasTried && !reason ? t('defects.reasonRequired') : undefined}
            onChangeText={setText}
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
            title={t(`defects.reason.${preset}`)}
            trailing={null}
            onPress={() => onReject(preset)}
            testID={`reject-${preset}`}
          />
        ))}
      </Card>
    </Sheet>
  );
}
