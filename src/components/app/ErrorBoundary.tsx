import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';

/** Replaces a screen that failed to render. A restart mounts `children` afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 bg-background px-page">
        <EmptyState
          icon={Wrench}
          title="Snaglens hit a snag"
          message="Everything you saved is still on this phone."
          action={{ label: 'Restart', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    );
  }
}
