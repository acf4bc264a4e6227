import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { tap, wait } from './open-app';

/** Picks a value in the platform's picker, and gives all that it offered. */
export async function choose(testID: string, value: string) {
  if (Platform.OS === 'ios') await tap(`${testID}-open`);
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.testID === testID)!;
  const offered = picker.props.children.map(
    (item: ReactElement<{ value: string }>) => item.props.value,
  );
  fireEvent(picker, 'valueChange', value);
  await wait();
  return offered;
}
