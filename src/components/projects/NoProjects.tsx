import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/common/EmptyState';

interface NoProjectsProps {
  isSearching: boolean;
  isArchivedList: boolean;
  hasArchivedProjects: boolean;
  /** Absent for a role that cannot create projects. */
  onCreate?: () => void;
}

export function NoProjects(props: NoProjectsProps) {
  const { isSearching, isArchivedList, hasArchivedProjects, onCreate } = props;
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        pin="none"
        title="No matching projects"
        message={`Check the spelling, or look under ${isArchivedList ? 'Active' : 'Archived'}.`}
      />
    );
  }
  if (isArchivedList) {
    return (
      <EmptyState
        icon={Archive}
        pin="resolved"
        title="No archived projects"
        message="When a job is finished, an owner can archive it from the project's menu."
      />
    );
  }
  const title = hasArchivedProjects ? 'No active projects' : 'No projects yet';
  if (!onCreate) {
    return <EmptyState icon={House} title={title} message="Your team's projects will show here." />;
  }
  return (
    <EmptyState
      icon={House}
      title={`${title} — create one`}
      message="A project is one site. Add photos, then tap them to pin what needs fixing."
      action={{
        label: 'New project',
        icon: Plus,
        onPress: onCreate,
      }}
    />
  );
}
