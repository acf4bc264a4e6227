import { useRef, useState, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { z } from 'zod';
import { haptics } from '@/src/services/haptics';

type Name<Values> = keyof Values & string;

export interface FormRules<Values, Valid> {
  schema: z.ZodType<Valid>;
  /** Shows errors at once, for a form that opens valid. */
  isEager?: boolean;
  /** What to say beside a field that fails. A function is given the schema's own message. */
  messages?: Partial<Record<Name<Values>, string | ((fault: string) => string)>>;
}

export interface Form<Values, Valid = Values> {
  values: Values;
  set(patch: Partial<Values>): void;
  /** The fields that fail. Empty until the user has tried to submit. */
  invalid: Name<Values>[];
  errorOf(name: Name<Values>): string | undefined;
  /** Props for any input, and for a `TextField`. */
  field<N extends Name<Values>>(
    name: N,
  ): { value: Values[N]; onChange(value: Values[N]): void; error: string | undefined };
  text(name: Name<Values>): Pick<TextInputProps, 'value' | 'onChangeText'> & {
    ref: Ref<TextInput>;
    error: string | undefined;
  };
  focus(name: Name<Values>): void;
  submit(onValid: (valid: Valid) => unknown, onInvalid?: (first: Name<Values>) => void): void;
}

/** A form over values that are kept elsewhere, such as in a draft. */
export function useFormOver<Values, Valid>(
  values: Values,
  set: Form<Values>['set'],
  { schema, messages, isEager = false }: FormRules<Values, Valid>,
): Form<Values, Valid> {
  const [hasTried, setTried] = useState(isEager);
  const inputs = useRef(new Map<string, TextInput | null>()).current;
  const result = schema.safeParse(values);
  const faults = new Map(
    result.error?.issues.map(({ path, message }) => [path[0] as Name<Values>, message]),
  );

  function errorOf(name: Name<Values>): string | undefined {
    const [fault, message] = [hasTried ? faults.get(name) : undefined, messages?.[name]];
    return fault && (typeof message === 'function' ? message(fault) : (message ?? fault));
  }
  const setter = (name: string) => (value: unknown) => set({ [name]: value } as Partial<Values>);
  const focus = (name: string): void => inputs.get(name)?.focus();
  return {
    values,
    set,
    errorOf,
    focus,
    invalid: hasTried ? [...faults.keys()] : [],
    field: (name) => ({ value: values[name], onChange: setter(name), error: errorOf(name) }),
    text: (name) => ({
      value: String(values[name]),
      onChangeText: setter(name),
      error: errorOf(name),
      ref: (input) => void inputs.set(name, input),
    }),
    submit(onValid, onInvalid = focus) {
      if (result.success) return void onValid(result.data);
      setTried(true);
      haptics.warning();
      onInvalid(result.error.issues[0]?.path[0] as Name<Values>);
    },
  };
}

/** A form that needs a connection, so its values last only as long as its screen. */
export function useForm<Values extends object, Valid>(
  initialValues: Values,
  rules: FormRules<Values, Valid>,
): Form<Values, Valid> & { changes: Partial<Values> } {
  const [initial] = useState(initialValues);
  const [values, setValues] = useState(initial);
  const changed = Object.entries(values).filter(
    ([name, value]) => value !== initial[name as keyof Values],
  );
  const form = useFormOver(values, (patch) => setValues((held) => ({ ...held, ...patch })), rules);
  return { ...form, changes: Object.fromEntries(changed) as Partial<Values> };
}
