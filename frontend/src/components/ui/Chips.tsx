import type { ReactNode } from 'react';
import { radii, sizes, space, themedStyles, toneFill } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isOn?: boolean;
  icon?: IconName | undefined;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({ label, isOn, icon, leading, trailingIcon, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isOn ? 'action' : 'secondary';
  return (
    <Touchable {...props} style={[styles.chip, isOn && styles.on]}>
      {leading}
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}

interface GroupProps<Value> {
  /** Read out for the group; not drawn. */
  label: string;
  choices: readonly Choice<Value>[];
  /** Each chip gets `<testID>-<value>`. */
  testID?: string;
}

export function SingleChoice<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  testID,
}: GroupProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Chip
            key={choice.value}
            role="radio"
            aria-checked={isOn}
            isOn={isOn}
            label={choice.label}
            icon={choice.icon ?? (isOn ? 'check' : undefined)}
            onPress={() => onChange(choice.value)}
            testID={testID && `${testID}-${choice.value}`}
          />
        );
      })}
    </Row>
  );
}

export function MultipleChoice<Value extends string | number>({
  label,
  choices,
  values = [],
  onChange,
  testID,
}: GroupProps<Value> & {
  values: readonly Value[] | undefined;
  onChange: (values: Value[]) => void;
}): ReactNode {
  // Kept in the order of the choices, so that the same selection always makes the same query key.
  const toggle = (toggled: Value): void =>
    onChange(
      choices
        .map(({ value }) => value)
        .filter((value) => values.includes(value) !== (value === toggled)),
    );
  return (
    <Row wrap role="group" aria-label={label}>
      {choices.map((choice) => {
        const isOn = values.includes(choice.value);
        return (
          <Chip
            key={choice.value}
            role="checkbox"
            aria-checked={isOn}
            isOn={isOn}
            label={choice.label}
            icon={isOn ? 'check' : choice.icon}
            onPress={() => toggle(choice.value)}
            testID={testID && `${testID}-${choice.value}`}
          />
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
  on: toneFill(theme, 'action'),
}));
