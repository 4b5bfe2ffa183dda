import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { Snag } from '@/types/records';
import { formatCount, joinDetails } from '@/utils/format';
import type { SnagFilter } from '@/utils/snagFilters';
import { isSameChoice, listDistinctChoices } from '@/utils/snagSuggestions';
import { sortNaturally } from '@/utils/text';

interface FilterChoicesProps {
  /** The snags before any filter, whose trades and galleries are offered. */
  snags: readonly Snag[];
  hasSeveralProjects: boolean;
  filter: SnagFilter;
  onChange: (changes: Partial<SnagFilter>) => void;
}

interface SnagFilterSheetProps extends FilterChoicesProps {
  isVisible: boolean;
  matchCount: number;
  onClose: () => void;
}

/** A choice applies at once, and pressing it again removes it. */
export function SnagFilterSheet({
  isVisible,
  matchCount,
  onClose,
  ...props
}: SnagFilterSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title="Filter"
      footer={<Button label={`Show ${formatCount(matchCount, 'snag')}`} onPress={onClose} />}
      onClose={onClose}
    >
      <FilterChoices {...props} />
    </Sheet>
  );
}

function FilterChoices({ snags, hasSeveralProjects, filter, onChange }: FilterChoicesProps) {
  const { trades, locations } = useMemo(
    () => ({
      trades: sortNaturally(listDistinctChoices(snags.map(({ task }) => task.trade)), String),
      locations: [...new Map(snags.map((snag) => [snag.gallery.id, snag])).values()],
    }),
    [snags],
  );

  return (
    <>
      <Section title="Trade">
        {trades.length === 0 && <Text color="textSecondary">No snag has a trade yet.</Text>}
        <View className="-mt-1.5 flex-row flex-wrap gap-x-2">
          {trades.map((trade) => {
            const isSelected = isSameChoice(trade, filter.trade);
            const toggle = () => onChange({ trade: isSelected ? undefined : trade });
            return <Chip key={trade} label={trade} isSelected={isSelected} onPress={toggle} />;
          })}
        </View>
      </Section>
      <Section title="Gallery">
        <View className="-mt-1.5 flex-row flex-wrap gap-x-2">
          {locations.map(({ gallery: { id, name }, project }) => (
            <Chip
              key={id}
              label={joinDetails(name, hasSeveralProjects && project.name)}
              isSelected={id === filter.galleryId}
              onPress={() => onChange({ galleryId: id === filter.galleryId ? undefined : id })}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
