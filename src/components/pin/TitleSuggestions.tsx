import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useTitleSuggestions } from '@/hooks/useTitleSuggestions';
import { joinDetails } from '@/utils/format';
import { findMatches, isSameChoice, type TitleSuggestion } from '@/utils/snagSuggestions';

const SUGGESTION_COUNT = 5;

interface TitleSuggestionsProps {
  /** The title field's text. */
  title: string;
  onSelect: (suggestion: TitleSuggestion) => void;
}

export function TitleSuggestions({ title, onSelect }: TitleSuggestionsProps) {
  const suggestions = useTitleSuggestions();
  const findTitles = (query: string) =>
    findMatches(suggestions, (suggestion) => suggestion.title, query, SUGGESTION_COUNT);
  // Picking one of the recent titles keeps the others in place, so a mis-tap is easy to correct.
  const recent = findTitles('');
  const isRecent = recent.some((suggestion) => isSameChoice(suggestion.title, title));

  return (
    <View role="group" aria-label="Suggested titles" className="flex-row flex-wrap gap-x-2">
      {(isRecent ? recent : findTitles(title)).map((suggestion) => (
        <Chip
          key={suggestion.title}
          label={suggestion.title}
          accessibilityLabel={joinDetails(suggestion.title, suggestion.trade)}
          isSelected={isSameChoice(suggestion.title, title)}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}
