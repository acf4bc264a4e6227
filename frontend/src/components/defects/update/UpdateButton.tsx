import type { Defect } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formChoiceSchema, type FormChoice } from '@/src/application/defects/update-form';
import { Button, Card, LinkRow, Notice, Sheet, type ButtonProps, type IconName } from '../../ui';

const ICONS: Record<FormChoice, IconName> = {
  confirm: 'eye',
  correct: 'edit-2',
  gone: 'check-circle',
  duplicate: 'copy',
  mistake: 'x-circle',
};

type UpdateButtonProps = { defect: Defect } & Pick<ButtonProps, 'kind' | 'compact' | 'style'>;

/** Everything that someone on site can say of an open defect, behind one button. It needs no connection. */
export function UpdateButton({
  defect: { id, openWorkOrderId },
  ...look
}: UpdateButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const choices = formChoiceSchema.options.filter(
    (choice) => openWorkOrderId === null || choice === 'confirm' || choice === 'correct',
  );

  function choose(choice: FormChoice): void {
    setOpen(false);
    router.push({ pathname: '/defects/[id]/update', params: { id, choice } });
  }

  return (
    <>
      <Button
        {...look}
        icon="flag"
        label={t('defects.update.open')}
        onPress={() => setOpen(true)}
        testID="defect-update"
      />
      <Sheet
        isOpen={isOpen}
        title={t('defects.update.title')}
        onClose={() => setOpen(false)}
        testID="update-sheet"
      >
        <Card padding="none">
          {choices.map((choice) => (
            <LinkRow
              key={choice}
              icon={ICONS[choice]}
              title={t(`defects.update.choice.${choice}`)}
              hint={t(`defects.update.hint.${choice}`)}
              onPress={() => choose(choice)}
              testID={`update-${choice}`}
            />
          ))}
        </Card>
        {openWorkOrderId !== null && (
          <Notice tone="muted" icon="tool" message={t('defects.update.hasOrder')} />
        )}
      </Sheet>
    </>
  );
}
