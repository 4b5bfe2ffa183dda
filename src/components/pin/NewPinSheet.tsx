import Camera from 'lucide-react-native/icons/camera';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormTextField } from '@/components/common/FormTextField';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/Toast';
import fieldLimits from '@/constants/fieldLimits.json';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { usePinSheetHeight } from '@/hooks/usePinSheetHeight';
import { useActions } from '@/hooks/useWorkspace';
import type { Snag } from '@/types/records';
import type { TitleSuggestion } from '@/utils/snagSuggestions';

import { PinHeader } from './PinHeader';
import { TaskChips, type TaskFields } from './TaskChips';
import { TitleSuggestions } from './TitleSuggestions';

interface NewPinSheetProps {
  isVisible: boolean;
  snag: Snag;
  onClose: () => void;
  /** Adds "Save and next", which calls this instead of `onClose`. */
  onNext?: () => void;
}

/** Describes a pin that has just been stored. Dismissing the sheet saves what was entered. */
export function NewPinSheet({ isVisible, snag, onClose, onNext }: NewPinSheetProps) {
  const actions = useActions();
  const device = useDevice();
  const height = usePinSheetHeight();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { title: '', note: '' } });
  const [title, note] = useWatch({ control, name: ['title', 'note'] });
  const [pickedFields, setPickedFields] = useState<TaskFields>({});
  const [suggestedTrade, setSuggestedTrade] = useState<string>();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const hasText = title !== '' || note !== '';
  const fields = { room: snag.task.room, trade: suggestedTrade, ...pickedFields };

  const saving = useAsyncAction(
    (onSaved: () => void) =>
      handleSubmit(async (values) => {
        await actions.updateTasks([snag.id], { ...fields, title: values.title });
        if (values.note !== '') await actions.addNote(snag.id, values.note);
        device.playHaptic('success');
        onSaved();
      })(),
    { errorDisplay: 'inline' },
  );
  const hasSaveFailed = saving.errorMessage !== undefined;
  const removal = useAsyncAction(() => actions.deletePin(snag.id));

  async function undoPin() {
    if (await removal.run()) onClose();
  }

  function closeWithUndoOffer() {
    onClose();
    if (hasText) return;
    // A stray double tap places a pin and dismisses its sheet.
    showToast(`Pin ${snag.pin.number} added.`, { action: { label: 'Undo', onPress: removal.run } });
  }

  function applySuggestion(suggestion: TitleSuggestion) {
    device.playHaptic('selection');
    setValue('title', suggestion.title, { shouldValidate: true });
    setSuggestedTrade(suggestion.trade);
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title="New snag"
        height={height}
        isBackdropClear
        errorMessage={saving.errorMessage}
        // After a failed save, the way out is to discard the text.
        hasUnsavedText={hasSaveFailed}
        onClose={hasSaveFailed ? onClose : () => saving.run(closeWithUndoOffer)}
        header={
          <PinHeader snag={snag}>
            <Button
              label="Undo"
              accessibilityLabel="Undo pin"
              icon={Undo2}
              variant="secondary"
              size="medium"
              onPress={() => (hasText ? setIsConfirmingUndo(true) : undoPin())}
            />
          </PinHeader>
        }
        footer={
          <View className="flex-row gap-2">
            <Button
              label="Save"
              variant={onNext ? 'secondary' : 'primary'}
              className="flex-1"
              onPress={() => saving.run(onClose)}
            />
            {onNext && (
              <Button
                label="Save and next"
                icon={Camera}
                className="flex-[2]"
                onPress={() => saving.run(onNext)}
              />
            )}
          </View>
        }
      >
        <View className="gap-1">
          <FormTextField
            control={control}
            name="title"
            label="What needs fixing?"
            placeholder="Type a title, or pick one below"
            maxLength={fieldLimits.snagTitle}
            returnKeyType="done"
          />
          <TitleSuggestions title={title} onSelect={applySuggestion} />
        </View>
        <Section title="Details">
          <TaskChips
            task={fields}
            onChange={(changes) => setPickedFields({ ...pickedFields, ...changes })}
          />
        </Section>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional. Only your team sees it"
          multiline
          maxLength={fieldLimits.noteText}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={isVisible && isConfirmingUndo}
        title="Remove this pin?"
        message="What you typed goes with it."
        confirmLabel="Remove pin"
        cancelLabel="Keep editing"
        onConfirm={undoPin}
        onClose={() => setIsConfirmingUndo(false)}
      />
    </>
  );
}
