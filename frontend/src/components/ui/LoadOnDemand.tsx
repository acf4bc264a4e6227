import { Component, Suspense, type ReactNode } from 'react';
import { Spinner } from './States';

interface LoadOnDemandProps {
  /** Shown if the code cannot be fetched, or throws while it renders. */
  whenBroken: ReactNode;
  children: ReactNode;
}

/** Holds a `lazy` component, so that its failure leaves the rest of the screen standing. */
export class LoadOnDemand extends Component<LoadOnDemandProps, { isBroken: boolean }> {
  override state = { isBroken: false };

  static getDerivedStateFromError(): { isBroken: boolean } {
    return { isBroken: true };
  }

  override render(): ReactNode {
    if (this.state.isBroken) return this.props.whenBroken;
    return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
  }
}
