import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { haptics } from '@/src/services/haptics';

interface RequiredField {
  isMissing: boolean;
  label: string;
  error: string;
}

interface RequiredFields<Name extends string> {
  scrollRef: RefObject<ScrollView | null>;
  /** From now on, missing fields are pointed out. */
  complain(): void;
  errorOf(name: Name): string | undefined;
  obstacle: string | undefined;
}

/** A form says nothing of what it lacks until the user tries to save it. Its pin, if any, comes last. */
export function useRequiredFields<Name extends string>(
  fields: Record<Name, RequiredField>,
): RequiredFields<Name> {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [hasTried, setTried] = useState(false);
  const missing = Object.entries<RequiredField>(fields).filter(([, { isMissing }]) => isMissing);
  const labels = missing.map(([, { label }]) => label).join(', ');
  return {
    scrollRef,
    complain() {
      haptics.warning();
      setTried(true);
      if (missing[0]?.[0] === 'place') scrollRef.current?.scrollToEnd();
      else scrollRef.current?.scrollTo({ y: 0 });
    },
    errorOf: (name) => (hasTried && fields[name].isMissing ? fields[name].error : undefined),
    obstacle: hasTried && labels ? t('capture.stillNeeded', { fields: labels }) : undefined,
  };
}
