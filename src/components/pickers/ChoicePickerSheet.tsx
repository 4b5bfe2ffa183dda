import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import fieldLimits from '@/constants/fieldLimits.json';
import { DEFAULT_ROOMS, DEFAULT_TRADES } from '@/constants/snagDefaults';
import { useNewestSnags } from '@/hooks/useNewestSnags';
import { findMatches, isSameChoice, listDistinctChoices } from '@/utils/snagSuggestions';
import { getLengthError } from '@/utils/text';

const MAX_VISIBLE_CHOICES = 60;
const DEFAULT_CHOICES = { trade: DEFAULT_TRADES, room: DEFAULT_ROOMS };

/** The contract of every picker. A pick calls `onClose`, then `onSelect`; null clears the value. */
export interface PickerSheetProps {
  isVisible: boolean;
  /** Empty for a selection whose values differ: nothing is marked, and it can still be cleared. */
  value?: string;
  /** Labels the button that clears `value`. */
  clearLabel?: string;
  onSelect: (value: string | null) => void;
  onClose: () => void;
}

interface ChoicePickerSheetProps extends PickerSheetProps {
  field: keyof typeof DEFAULT_CHOICES;
  title: string;
}

/** Offers the values in use and the defaults. Typing one of them picks its existing spelling. */
export function ChoicePickerSheet(props: ChoicePickerSheetProps) {
  const { isVisible, field, title, value } = props;
  const snags = useNewestSnags(isVisible);
  const choices = useMemo(
    () => listDistinctChoices([...snags.map(({ task }) => task[field]), ...DEFAULT_CHOICES[field]]),
    [snags, field],
  );
  const [query, setQuery] = useState('');
  const typedValue = query.trim();
  const lengthError = getLengthError(typedValue, fieldLimits[field]);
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
            <Button
              label={props.clearLabel ?? `No ${field}`}
              variant="secondary"
              onPress={() => select(null)}
            />
          )
        )
      }
    >
      <TextField
        label={`Find or type a ${field}`}
        placeholder={`For example, ${DEFAULT_CHOICES[field][0]}`}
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
