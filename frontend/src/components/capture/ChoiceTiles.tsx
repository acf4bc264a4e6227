import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii, sizes, space, themedStyles, toneFill, useTheme, type Tone } from '@/src/theme';
import { AppText, Field, Touchable, type FieldProps } from '../ui';

export interface Tile<Value> {
  value: Value;
  label: string;
  picture: (colour: string) => ReactNode;
  /** The colour of the chosen tile, where not gold. */
  tone?: Tone;
}

interface ChoiceTilesProps<Value> extends FieldProps {
  tiles: readonly Tile<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  trailing?: ReactNode;
  /** One row of pictures, whose labels are only read out. */
  isBare?: boolean;
  /** Each tile gets `<testID>-<value>`. */
  testID: string;
}

const LETTER_WIDTH = 8;

/** Room for the label's longest word, which in Greek or in large text is more than a third of the row. */
function widthFor(label: string, fontScale: number): number {
  return (
    Math.max(...label.split(' ').map(({ length }) => length)) *
      LETTER_WIDTH *
      Math.min(2, fontScale) +
    space.sm
  );
}

/** Every choice in view and one gloved tap away, where a picker would take two taps and a scroll. */
export function ChoiceTiles<Value extends string | number>({
  tiles,
  value,
  onChange,
  isBare,
  testID,
  ...field
}: ChoiceTilesProps<Value>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.grid, !isBare && styles.wraps]}
      >
        {tiles.map(({ value: own, label, picture, tone = 'action' }) => {
          const isOn = own === value;
          const colour = theme.tones[isOn ? tone : 'secondary'];
          return (
            <Touchable
              key={own}
              role="radio"
              aria-checked={isOn}
              aria-label={label}
              onPress={() => onChange(own)}
              style={[
                styles.tile,
                isBare ? styles.bare : { flexBasis: '26%', minWidth: widthFor(label, fontScale) },
                isOn && [toneFill(theme, tone), styles.on, { borderColor: colour }],
              ]}
              testID={`${testID}-${own}`}
            >
              {picture(colour)}
              {!isBare && (
                <AppText variant="caption" tone={isOn ? tone : 'text'} centred style={styles.label}>
                  {label}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', gap: space.sm },
  wraps: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 3,
    paddingVertical: 7,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
  bare: { flexBasis: 0, minHeight: sizes.fieldTarget },
  // The thicker edge takes its room from the padding, so that nothing moves.
  on: { borderWidth: 2, paddingHorizontal: 2, paddingVertical: 6 },
  label: { fontSize: 13 },
}));
