import {Component, type PropsWithChildren, type ReactNode} from 'react';

import type {CrashReporter} from '@/shared/device/DeviceServices';
import {i18n} from '@/shared/i18n/i18n';

import {FailureScreen} from './FailureScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Restarting mounts the children afresh, from what the phone has stored. */
export class CrashBoundary extends Component<
  PropsWithChildren<{crashReporter: CrashReporter}>,
  CrashBoundaryState
> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): CrashBoundaryState {
    return {hasCrashed: true};
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.crash.restart'),
          onPress: () => this.setState({hasCrashed: false}),
        }}
      />
    );
  }
}
