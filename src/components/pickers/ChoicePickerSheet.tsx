import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { findMatches, isSameChoice } from '@/utils/snagSuggestions';
import { getLengthError } from '@/utils/text';

const MAX_VISIBLE_CHOICES = 60;

/** The contract of every picker. A pick calls `onClose`, then `onSelect`; null clears the value. */
export interface PickerSheetProps {
  isVisible: boolean;
  value?: string;
  onSelect: (value: string | null) => void;
  onClose: () => void;
}

interface ChoicePickerSheetProps extends PickerSheetProps {
  title: string;
  fieldLabel: string;
  clearLabel: string;
  maxLength: number;
  choices: readonly string[];
}

/** Picks one of `choices`, or a typed value. Typing an existing choice picks its spelling. */
export function ChoicePickerSheet(props: ChoicePickerSheetProps) {
  const { isVisible, title, fieldLabel, clearLabel, maxLength, choices, value } = props;
  const [query, setQuery] = useState('');
  const typedValue = query.trim();
  const lengthError = getLengthError(typedValue, maxLength);
  const existingChoice = choices.find((choice) => isSameChoice(choice, typedValue));
  const isNewValue = typedValue !== '' && !existingChoice && !lengthError;

  function close() {
    setQuery('');
    props.onClose();
  }

  function select(choice: string | null) {
    close();
    props.onSelect(choice);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      height="72%"
      hasUnsavedText={isNewValue}
      onClose={close}
      footer={
        isNewValue ? (
          <Button label={`Use “${typedValue}”`} icon={Plus} onPress={() => select(typedValue)} />
        ) : (
          value !== undefined && (
            <Button label={clearLabel} variant="secondary" onPress={() => select(null)} />
          )
        )
      }
    >
      <TextField
        label={fieldLabel}
        value={query}
        onChangeText={setQuery}
        errorMessage={lengthError}
        returnKeyType="done"
        onSubmitEditing={() => {
          if (existingChoice || isNewValue) select(existingChoice ?? typedValue);
        }}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {findMatches(choices, String, query, MAX_VISIBLE_CHOICES).map((choice) => (
          <Chip
            key={choice}
            label={choice}
            isSelected={isSameChoice(choice, value)}
            onPress={() => select(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}
