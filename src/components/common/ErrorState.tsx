import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = "That didn't load", message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudAlert}
      pin="none"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RefreshCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}
