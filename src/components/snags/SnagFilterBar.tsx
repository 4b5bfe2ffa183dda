import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SearchField } from '@/components/common/SearchField';
import { useRecord } from '@/hooks/useRecords';
import type { Snag } from '@/types/records';
import {
  STATUS_FILTER_LABELS,
  STATUS_FILTERS,
  type SnagFilter,
  type StatusFilter,
} from '@/utils/snagFilters';

interface SnagFilterBarProps {
  filter: SnagFilter;
  snagsByStatus: Record<StatusFilter, readonly Snag[]>;
  onChange: (changes: Partial<SnagFilter>) => void;
}

/** The search field, a removable chip for the trade and the gallery, and the status chips. */
export function SnagFilterBar({ filter, snagsByStatus, onChange }: SnagFilterBarProps) {
  const gallery = useRecord('gallery', filter.galleryId);
  const removableFilters = [
    { field: 'trade', label: filter.trade },
    { field: 'galleryId', label: filter.galleryId && (gallery?.name ?? 'Deleted gallery') },
  ] as const;

  return (
    <View className="gap-1.5">
      <View className="px-page">
        <SearchField
          label="Search snags"
          placeholder="Title, flat, trade or S-number"
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-page"
      >
        {removableFilters.map(
          ({ field, label }) =>
            label !== undefined && (
              <Chip
                key={field}
                label={label}
                accessibilityLabel={`Remove filter ${label}`}
                icon={X}
                isSelected
                onPress={() => onChange({ [field]: undefined })}
              />
            ),
        )}
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            label={`${STATUS_FILTER_LABELS[status]} ${snagsByStatus[status].length}`}
            isSelected={status === filter.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
