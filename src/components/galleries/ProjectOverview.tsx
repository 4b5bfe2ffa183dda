import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TotalsCard } from '@/components/common/TotalsCard';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { SignOffSummary } from '@/components/signOff/SignOffSummary';
import { usePermissions } from '@/hooks/usePermissions';
import { useSnagCounts } from '@/hooks/useSnags';
import type { Project } from '@/types/records';
import { countOutstanding } from '@/utils/snagState';

const BUTTON_PROPS = { variant: 'secondary', size: 'medium', className: 'grow' } as const;

/** A project's totals, its latest sign-off and its main actions. */
export function ProjectOverview({ project }: { project: Project }) {
  const navigation = useNavigation();
  const projectId = project.id;
  const scope = { type: 'project', id: projectId } as const;
  const counts = useSnagCounts(scope);
  const { canEdit } = usePermissions(scope);
  const [isReporting, setIsReporting] = useState(false);

  return (
    <View className="gap-2.5">
      <TotalsCard
        totals={[
          { label: 'Open', count: countOutstanding(counts), color: 'accent' },
          { label: 'Ready to check', count: counts.readyToCheck, color: 'warningText' },
          { label: 'Resolved', count: counts.resolved, color: 'success' },
        ]}
      />
      <SignOffSummary scope={scope} />
      <View className="flex-row flex-wrap gap-x-1 gap-y-2 min-[375px]:gap-x-2">
        <Button
          {...BUTTON_PROPS}
          label="Snags"
          icon={ListChecks}
          onPress={() => navigation.navigate('Tabs', { screen: 'Snags', params: { projectId } })}
        />
        <Button
          {...BUTTON_PROPS}
          label="Report"
          icon={FileText}
          onPress={() => setIsReporting(true)}
        />
        {canEdit && (
          <Button
            {...BUTTON_PROPS}
            label="Sign off"
            icon={Signature}
            onPress={() => navigation.navigate('SignOff', { projectId })}
          />
        )}
      </View>
      <ReportSheet
        isVisible={isReporting}
        scopeName={project.name}
        scope={{ projectId }}
        onClose={() => setIsReporting(false)}
      />
    </View>
  );
}
