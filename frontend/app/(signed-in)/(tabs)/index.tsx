import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function StartRoute(): ReactNode {
  return <Redirect href="/map" />;
}
