import { Component, Suspense, type ReactNode } from 'react';
import { logged } from '@/src/application/log';
import { Spinner } from './States';

interface LoadOnDemandProps {
  /** Shown if the code cannot be fetched, or throws while it renders. */
  whenBroken: ReactNode;
  children: ReactNode;
}

/** Holds a `lazy` component, so that its failure does not take down the screen. */
export class LoadOnDemand extends Component<LoadOnDemandProps, { isBroken: boolean }> {
  override state = { isBroken: false };

  static getDerivedStateFromError(): { isBroken: boolean } {
    return { isBroken: true };
  }

  override componentDidCatch = logged('load on demand');

  override render(): ReactNode {
    if (this.state.isBroken) return this.props.whenBroken;
    return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
  }
}
