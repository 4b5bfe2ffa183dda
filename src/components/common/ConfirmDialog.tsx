import { ScrollView, View } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** For a destructive action, says what else goes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog calls `onClose` when this resolves, and shows the failure when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({ isVisible, ...props }: ConfirmDialogProps) {
  return (
    <Overlay isVisible={isVisible} placement="centre" onDismiss={props.onClose}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: Omit<ConfirmDialogProps, 'isVisible'>) {
  const confirmation = useAsyncAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { errorDisplay: 'inline' },
  );
  return (
    <View
      role="alertdialog"
      aria-label={title}
      className="m-6 shrink gap-2 rounded-sheet bg-background p-page"
    >
      <ScrollView className="grow-0" contentContainerClassName="gap-2 pb-3 pt-1">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {confirmation.errorMessage !== undefined && (
          <Notice tone="danger" message={confirmation.errorMessage} />
        )}
      </ScrollView>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </View>
  );
}
