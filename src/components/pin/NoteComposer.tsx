import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import fieldLimits from '@/constants/fieldLimits.json';
import { getLengthError } from '@/utils/text';

export interface NoteDraft {
  text: string;
  isShared: boolean;
}

export const EMPTY_NOTE_DRAFT: NoteDraft = { text: '', isShared: false };

interface NoteComposerProps {
  draft: NoteDraft;
  canSend: boolean;
  isSending: boolean;
  attachButton: ReactNode;
  onChange: (draft: NoteDraft) => void;
  onSend: () => void;
}

export function NoteComposer(props: NoteComposerProps) {
  const { draft, onChange } = props;
  const hasText = draft.text.trim() !== '';
  const lengthError = getLengthError(draft.text.trim(), fieldLimits.noteText);
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-2">
        {props.attachButton}
        <Input
          aria-label="Add a note"
          placeholder="Add a note"
          multiline
          value={draft.text}
          onChangeText={(text) => onChange({ ...draft, text })}
          textAlignVertical="center"
          className={`max-h-28 min-w-0 flex-1 rounded-[22px] bg-surface px-4 py-3 ${draft.text === '' ? 'h-11' : 'min-h-11'}`}
        />
        {hasText && (
          <IconButton
            icon={ArrowUp}
            label="Save note"
            variant="primary"
            isLoading={props.isSending}
            isDisabled={!props.canSend || lengthError !== undefined}
            onPress={props.onSend}
          />
        )}
      </View>
      {lengthError !== undefined && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {lengthError}
        </Text>
      )}
      {hasText && (
        <SwitchRow
          label="Show on links"
          description={draft.isShared ? 'Clients and trades will see it' : 'Only your team sees it'}
          value={draft.isShared}
          onValueChange={(isShared) => onChange({ ...draft, isShared })}
        />
      )}
    </View>
  );
}
