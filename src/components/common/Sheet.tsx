import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Asks before a swipe, the backdrop, Close or Android Back discards typed text. */
  hasUnsavedText?: boolean;
  /** Leaves the screen behind undimmed. */
  isBackdropClear?: boolean;
}

/** A bottom sheet. Sheets can be siblings or nested, and can open and close in any order. */
export function Sheet({
  isVisible,
  hasUnsavedText,
  isBackdropClear,
  onClose,
  ...panelProps
}: SheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (hasUnsavedText ? setIsConfirmingDiscard(true) : onClose());
  return (
    <>
      <Overlay
        isVisible={isVisible}
        placement="bottom"
        isBackdropClear={isBackdropClear}
        onDismiss={requestClose}
      >
        <SheetPanel onClose={requestClose} {...panelProps} />
      </Overlay>
      <ConfirmDialog
        isVisible={isVisible && isConfirmingDiscard}
        title="Discard what you typed?"
        message="It hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
