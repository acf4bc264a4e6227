import { ROAD_CLASSES, SEVERITIES, type Intervals } from '@road-inspect/domain';
import { InvalidArgumentError, type Command } from 'commander';
import { wholeNumber } from './arguments';

type Name = keyof Intervals;
/** Null removes an entry. */
export type IntervalChanges = Partial<Record<Name, Record<string, number | null>>>;

const OPTIONS: Record<
  Name,
  { flag: string; help: string; example: string; keys?: readonly (string | number)[] }
> = {
  responseDays: {
    flag: '--response-days',
    help: 'days allowed from first seen to repair, by severity',
    example: '5=1,4=7',
    keys: SEVERITIES,
  },
  inspectionDays: {
    flag: '--inspection-days',
    help: 'days between inspections, by asset type',
    example: 'street_lamp=365',
  },
  surveyDays: {
    flag: '--survey-days',
    help: 'days between surveys, by road class',
    example: 'primary=30,local=180',
    keys: ROAD_CLASSES,
  },
};
const NAMES = Object.keys(OPTIONS) as Name[];

export function withIntervalOptions(command: Command): Command {
  for (const { flag, help, example, keys } of Object.values(OPTIONS))
    command.option(`${flag} <list>`, `${help}, such as ${example}; "none" removes one`, (text) => {
      const entries = text.split(',').map((pair) => {
        const [key = '', days = ''] = pair.split('=').map((part) => part.trim());
        if (key === '' || days === '')
          throw new InvalidArgumentError(`Give a list such as ${example}.`);
        if (keys && !keys.map(String).includes(key))
          throw new InvalidArgumentError(`"${key}" is not one of ${keys.join(', ')}.`);
        return [key, days === 'none' ? null : wholeNumber(1, 3650)(days)];
      });
      return Object.fromEntries(entries);
    });
  return command;
}

export function changeIntervals(before: Intervals, changes: IntervalChanges): Intervals {
  const changed = NAMES.map((name) => [
    name,
    Object.fromEntries(
      Object.entries({ ...before[name], ...changes[name] }).filter(([, days]) => days !== null),
    ),
  ]);
  return Object.fromEntries(changed);
}

export function describeIntervals(intervals: Intervals): string[] {
  return NAMES.flatMap((name) => {
    const pairs = Object.entries(intervals[name]).map((pair) => pair.join('='));
    return pairs.length > 0 ? `${OPTIONS[name].flag} ${pairs.join()}` : [];
  });
}
