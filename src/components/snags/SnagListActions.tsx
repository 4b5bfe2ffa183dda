import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileText from 'lucide-react-native/icons/file-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useRecord } from '@/hooks/useRecords';
import { useAccount } from '@/hooks/useSession';
import type { Project, Snag } from '@/types/records';
import { formatCount, joinDetails } from '@/utils/format';
import { describeSnagFilter, type SnagFilter } from '@/utils/snagFilters';

import { SnagFilterSheet } from './SnagFilterSheet';

interface SnagListActionsProps {
  project: Project | undefined;
  unfilteredSnags: readonly Snag[];
  visibleSnags: readonly Snag[];
  hasSeveralProjects: boolean;
  filter: SnagFilter;
  onFilterChange: (changes: Partial<SnagFilter>) => void;
  /** Absent when the snags are read-only. */
  onSelect?: () => void;
}

/** The header's Select, Report and Filter buttons, with their sheets. */
export function SnagListActions(props: SnagListActionsProps) {
  const { project, unfilteredSnags, visibleSnags, filter, onSelect } = props;
  const userName = useAccount().user.displayName;
  const galleryName = useRecord('gallery', filter.galleryId)?.name;
  const [openSheet, setOpenSheet] = useState<'report' | 'filter'>();
  const closeSheet = () => setOpenSheet(undefined);
  const pinIds = useMemo(() => visibleSnags.map(({ id }) => id), [visibleSnags]);
  const filterDescription = describeSnagFilter(filter, { userName, galleryName });
  const isEmpty = visibleSnags.length === 0;

  return (
    <>
      {onSelect && (
        <IconButton icon={CopyCheck} label="Select snags" isDisabled={isEmpty} onPress={onSelect} />
      )}
      <IconButton
        icon={FileText}
        label="Report on these snags"
        isDisabled={isEmpty}
        onPress={() => setOpenSheet('report')}
      />
      <IconButton
        icon={SlidersHorizontal}
        label="Filter by trade or gallery"
        isDisabled={unfilteredSnags.length === 0}
        onPress={() => setOpenSheet('filter')}
      />
      <ReportSheet
        isVisible={openSheet === 'report'}
        scopeName={joinDetails(formatCount(pinIds.length, 'snag'), filterDescription)}
        scope={{ projectId: project?.id, pinIds, filterDescription }}
        onClose={closeSheet}
      />
      <SnagFilterSheet
        isVisible={openSheet === 'filter'}
        snags={unfilteredSnags}
        hasSeveralProjects={props.hasSeveralProjects}
        filter={filter}
        matchCount={visibleSnags.length}
        onChange={props.onFilterChange}
        onClose={closeSheet}
      />
    </>
  );
}
