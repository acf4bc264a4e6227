import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Chip } from './Chips';
import { Row } from './Layout';
import { Sheet } from './Sheet';

interface FilterSheetProps {
  /** Such as how many rows the filter leaves. */
  doneLabel?: string | undefined;
  onClear(): void;
  onClose(): void;
  children: ReactNode;
  /** Its buttons get `<testID>-clear` and `<testID>-done`. */
  testID: string;
}

/** Each choice in it applies at once. */
export function FilterSheet({
  doneLabel,
  onClear,
  onClose,
  children,
  testID,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <Row>
      <Button kind="bare" label={t('common.clear')} onPress={onClear} testID={`${testID}-clear`} />
      <Button
        label={doneLabel ?? t('common.done')}
        onPress={onClose}
        style={{ flex: 1 }}
        testID={`${testID}-done`}
      />
    </Row>
  );
  return (
    <Sheet
      isOpen
      title={t('common.filters')}
      onClose={onClose}
      footer={footer}
      testID={`${testID}-sheet`}
    >
      {children}
    </Sheet>
  );
}

/** A choice in force, in words, with the filter that is left when it is taken away. */
export interface ActiveFilter<Filter> {
  id: string;
  label: string;
  without: Filter;
}

/** One for each of the filter's fields that has a label. */
export function activeFiltersOf<Filter>(
  filter: Filter,
  labels: Partial<Record<keyof Filter, string | false | 0>>,
): ActiveFilter<Filter>[] {
  return Object.entries<string | false | 0 | undefined>(labels).flatMap(([id, label]) =>
    label ? { id, label, without: { ...filter, [id]: undefined } } : [],
  );
}

/** Each chip gets `<testID>-<id>`, and a tap removes its filter. */
export function FilterChips<Filter>({
  active,
  onChange,
  testID,
}: {
  active: ActiveFilter<Filter>[];
  onChange(filter: Filter): void;
  testID: string;
}): ReactNode {
  const { t } = useTranslation();
  if (active.length === 0) return null;
  return (
    <Row wrap>
      {active.map(({ id, label, without }) => (
        <Chip
          key={id}
          isOn
          label={label}
          trailingIcon="x"
          aria-label={t('common.remove', { name: label })}
          onPress={() => onChange(without)}
          testID={`${testID}-${id}`}
        />
      ))}
    </Row>
  );
}
