import Building from 'lucide-react-native/icons/building';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CoverImage } from '@/components/common/CoverImage';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { SignOffTag } from '@/components/signOff/SignOffTag';
import { useSignOffStatus } from '@/hooks/useSnags';
import type { ProjectSummary } from '@/types/records';
import { formatCount, joinDetails } from '@/utils/format';
import { describeSignOffStatus } from '@/utils/signOff';
import { countOutstanding } from '@/utils/snagState';

interface ProjectCardProps {
  summary: ProjectSummary;
  onPress: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCard({ summary, onPress }: ProjectCardProps) {
  const { project, galleryCount, counts, coverPhoto } = summary;
  const scope = { type: 'project', id: project.id } as const;
  const signOffStatus = useSignOffStatus(scope);
  const openCount = countOutstanding(counts);
  const snagCount = openCount + counts.resolved;
  // Rounded down, so that 100% always means that nothing is open.
  const resolvedPercentage = Math.floor((100 * counts.resolved) / Math.max(snagCount, 1));
  const details = joinDetails(project.siteRef, formatCount(galleryCount, 'gallery', 'galleries'));

  return (
    <Card
      className="mb-3.5"
      accessibilityLabel={joinDetails(
        project.name,
        details,
        `${openCount} open`,
        signOffStatus && describeSignOffStatus(signOffStatus),
      )}
      onPress={() => onPress(project.id)}
    >
      <CoverImage
        photo={coverPhoto}
        icon={Building}
        size="display"
        className={coverPhoto ? 'aspect-[7/3]' : 'h-24'}
      />
      <View className="absolute inset-x-2.5 top-2.5 flex-row items-start justify-between gap-2">
        <View className="shrink">
          <SignOffTag scope={scope} />
        </View>
        <View className="flex-row items-center gap-1.5 rounded-pill bg-white px-2.5 py-1">
          <View className={`h-2 w-2 rounded-pill ${openCount > 0 ? 'bg-accent' : 'bg-success'}`} />
          <Text variant="caption" weight="semibold" color="text">
            {`${openCount} open`}
          </Text>
        </View>
      </View>
      <View className="gap-2.5 px-4 pb-4 pt-3">
        <View className="flex-row gap-3">
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="caption">{details}</Text>
          </View>
          {snagCount > 0 && (
            <View className="items-end">
              <Text variant="heading">{`${resolvedPercentage}%`}</Text>
              <Text variant="caption">resolved</Text>
            </View>
          )}
        </View>
        {snagCount > 0 && <ProgressBar progress={resolvedPercentage / 100} label="Resolved" />}
      </View>
    </Card>
  );
});
