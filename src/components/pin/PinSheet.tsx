import { useState } from 'react';

import { useSnag } from '@/hooks/useSnags';

import { NewPinSheet } from './NewPinSheet';
import { PinDetailSheet } from './PinDetailSheet';

interface PinSheetProps {
  isVisible: boolean;
  pinId: string;
  isNew: boolean;
  onClose: () => void;
  onNext?: () => void;
}

/**
 * The sheet of one pin. It outlives the pin, so that a deletion on another phone cannot take
 * typed text away. Give it a new `key` each time it opens.
 */
export function PinSheet({ pinId, isNew, onNext, ...sheetProps }: PinSheetProps) {
  const snag = useSnag(pinId);
  const [lastSnag, setLastSnag] = useState(snag);
  if (snag && snag !== lastSnag) setLastSnag(snag);

  if (!lastSnag) return null;
  if (isNew) return <NewPinSheet snag={lastSnag} onNext={onNext} {...sheetProps} />;
  return <PinDetailSheet snag={lastSnag} isDeleted={!snag} {...sheetProps} />;
}
