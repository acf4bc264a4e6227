import type { ReactNode } from 'react';
import { Card } from './Card';
import type { Choice } from './Chips';
import { Icon } from './Icon';
import { LinkRow } from './LinkRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  choices: readonly (Choice<Value> & { hint?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Each option gets `<testID>-<value>`. */
  testID?: string;
}

/** One choice from a short list. Choosing closes it. */
export function OptionSheet<Value extends string>({
  choices,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheet}>
      <Card padding="none">
        {choices.map(({ label, value: option, ...row }) => (
          <LinkRow
            {...row}
            key={option}
            role="radio"
            aria-checked={option === value}
            title={label}
            trailing={option === value && <Icon name="check" tone="action" />}
            onPress={() => {
              sheet.onClose();
              onChange(option);
            }}
            testID={sheet.testID && `${sheet.testID}-${option}`}
          />
        ))}
      </Card>
    </Sheet>
  );
}
