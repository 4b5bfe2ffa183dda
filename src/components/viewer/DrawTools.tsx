import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Touchable } from '@/components/common/Touchable';
import { strokeColors } from '@/constants/theme';
import { useLazyChildren } from '@/hooks/useRecords';
import { useCurrentOrganisation } from '@/hooks/useWorkspace';
import { STROKE_WIDTHS } from '@/utils/strokes';

import type { Pen } from './StrokeLayer';

const COLOURS = [
  { label: 'Red', colour: strokeColors.red },
  { label: 'Yellow', colour: strokeColors.yellow },
  { label: 'Blue', colour: strokeColors.blue },
  { label: 'White', colour: strokeColors.white },
];

const WIDTHS = [
  { label: 'Thin', width: STROKE_WIDTHS.thin, sampleHeight: 3 },
  { label: 'Thick', width: STROKE_WIDTHS.thick, sampleHeight: 8 },
];

interface DrawToolsProps {
  photoId: string;
  pen: Pen;
  onPenChange: (pen: Pen) => void;
  onUndo: () => void;
  onClear: () => Promise<void>;
}

export function DrawTools({ photoId, pen, onPenChange, onUndo, onClear }: DrawToolsProps) {
  const { userId } = useCurrentOrganisation();
  const strokes = useLazyChildren('stroke', photoId).records;
  const hasOwnStrokes = strokes?.some(({ authorUserId }) => authorUserId === userId);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <View className="gap-2 px-page">
      <View className="flex-row justify-between">
        <View role="radiogroup" aria-label="Colour" className="flex-row">
          {COLOURS.map(({ label, colour }) => (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={colour === pen.colour}
              onPress={() => onPenChange({ ...pen, colour })}
              className="h-touchTarget w-touchTarget items-center justify-center"
            >
              <View
                className={`rounded-pill border-2 p-[3px] ${colour === pen.colour ? 'border-white' : 'border-transparent'}`}
              >
                <View
                  className="h-[34px] w-[34px] rounded-pill"
                  style={{ backgroundColor: colour }}
                />
              </View>
            </Touchable>
          ))}
        </View>
        <View role="radiogroup" aria-label="Line width" className="flex-row items-center gap-3">
          {WIDTHS.map(({ label, width, sampleHeight }) => (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={width === pen.width}
              hitSlop={2}
              onPress={() => onPenChange({ ...pen, width })}
              className={`h-11 w-11 items-center justify-center rounded-pill ${width === pen.width ? 'bg-white' : 'bg-viewerControl'}`}
            >
              <View
                className={`w-5 rounded-pill ${width === pen.width ? 'bg-text' : 'bg-white'}`}
                style={{ height: sampleHeight }}
              />
            </Touchable>
          ))}
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Undo"
          icon={Undo2}
          variant="viewer"
          size="medium"
          className="grow"
          isDisabled={!hasOwnStrokes}
          onPress={onUndo}
        />
        <Button
          label="Clear my strokes"
          icon={Eraser}
          variant="viewer"
          size="medium"
          className="grow"
          isDisabled={!hasOwnStrokes}
          onPress={() => setIsConfirmingClear(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingClear}
        title="Clear your strokes?"
        message="Everything you drew on this photo goes. Pins and other people's drawings stay."
        confirmLabel="Clear"
        onConfirm={onClear}
        onClose={() => setIsConfirmingClear(false)}
      />
    </View>
  );
}
