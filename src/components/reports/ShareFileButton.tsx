import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShareFile, type SharedFile } from '@/hooks/useShareFile';
import { formatBytes } from '@/utils/format';

interface ShareFileButtonProps extends Omit<ButtonProps, 'onPress'> {
  file: SharedFile;
  /** Runs once without a press. */
  startsOnMount?: boolean;
}

/** Downloads `file` and opens the share sheet. It shows the progress, and Retry after a failure. */
export function ShareFileButton({ file, startsOnMount, label, ...props }: ShareFileButtonProps) {
  const { shareFile, receivedBytes } = useShareFile();
  const { run, isRunning, errorMessage } = useAsyncAction(() => shareFile(file), {
    errorDisplay: 'inline',
  });

  const startSharing = useEffectEvent(run);
  useEffect(() => {
    if (startsOnMount) void startSharing();
  }, [startsOnMount]);

  const idleLabel = errorMessage === undefined ? label : 'Retry';
  return (
    <View className="gap-2">
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon={Share}
        label={
          receivedBytes === undefined ? idleLabel : `Downloading · ${formatBytes(receivedBytes)}`
        }
        isLoading={isRunning}
        onPress={run}
        {...props}
      />
    </View>
  );
}
