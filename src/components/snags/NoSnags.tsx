import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/common/EmptyState';
import { formatCount } from '@/utils/format';
import { DEFAULT_SNAG_FILTER, type SnagFilter, type StatusFilter } from '@/utils/snagFilters';

const EMPTY_STATUS_TITLES: Record<StatusFilter, string> = {
  open: 'Nothing is open',
  readyToCheck: 'Nothing is ready to check',
  overdue: 'Nothing is overdue',
  mine: 'Nothing is assigned to you',
  resolved: 'Nothing is resolved yet',
  all: 'No snags yet',
};

interface NoSnagsProps {
  hasSnags: boolean;
  filter: SnagFilter;
  /** The number of snags that match the filter in any status. */
  otherMatchCount: number;
  onChange: (filter: SnagFilter) => void;
}

/** Says why the list is empty, and offers the step that fills it. */
export function NoSnags({ hasSnags, filter, otherMatchCount, onChange }: NoSnagsProps) {
  const navigation = useNavigation();
  if (!hasSnags) {
    const openProjects = () => navigation.navigate('Tabs', { screen: 'ProjectsTab' });
    return (
      <EmptyState
        icon={ListChecks}
        title={EMPTY_STATUS_TITLES.all}
        message="Every pin placed on a photo shows here as a snag."
        action={{ label: 'Go to projects', onPress: openProjects }}
      />
    );
  }
  if (otherMatchCount === 0) {
    const clearFilters = () => onChange(DEFAULT_SNAG_FILTER);
    return (
      <EmptyState
        icon={SearchX}
        pin="none"
        title="No matching snags"
        message="Check the spelling, or try fewer words or filters."
        action={{ label: 'Clear filters', variant: 'secondary', onPress: clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={ListChecks}
      pin={filter.status === 'resolved' ? 'open' : 'resolved'}
      title={EMPTY_STATUS_TITLES[filter.status]}
      action={{
        label: `Show ${formatCount(otherMatchCount, 'other snag')}`,
        variant: 'secondary',
        onPress: () => onChange({ ...filter, status: 'all' }),
      }}
    />
  );
}
