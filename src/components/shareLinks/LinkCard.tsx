import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import { useIsUnsynced } from '@/hooks/useSync';
import { useActions } from '@/hooks/useWorkspace';
import type { ShareLink } from '@/types/records';
import { joinDetails } from '@/utils/format';
import { canChangeOwned, canCloseLink } from '@/utils/permissions';
import { describeLinkAccess, describeLinkUse } from '@/utils/shareLinks';

import { EditLinkSheet } from './EditLinkSheet';
import { LinkActions } from './LinkActions';
import { LinkCommentsButton } from './LinkCommentsButton';

interface LinkCardProps {
  link: ShareLink;
  /** Names the link's gallery, in a list that covers a whole project. */
  showsScope: boolean;
}

export function LinkCard({ link, showsScope }: LinkCardProps) {
  const permissions = usePermissions({ type: 'project', id: link.projectId });
  const scopeName = useRecord('gallery', link.galleryId)?.name ?? 'Whole project';
  const hasUnsyncedEdit = useIsUnsynced('shareLink', link.id) && link.url !== undefined;
  const { updateShareLink } = useActions();
  const update = useAsyncAction(updateShareLink);
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = canChangeOwned(permissions, link);
  const canClose = canCloseLink(permissions, link);
  const isViewer = permissions.role === 'viewer';

  return (
    <Card className={`px-4 pt-3.5 ${isViewer ? 'pb-1' : 'pb-4'}`}>
      <View className="-mt-2.5 flex-row items-start">
        <Text variant="heading" numberOfLines={2} className="flex-1 py-3">
          {link.label}
        </Text>
        <View className="flex-row items-center">
          {canEdit && (
            <View className="-mr-2">
              <IconButton
                icon={Pencil}
                label={`Edit ${link.label}`}
                variant="plain"
                onPress={() => setIsEditing(true)}
              />
            </View>
          )}
          <LinkCommentsButton link={link} />
        </View>
      </View>
      <View className="-mt-2.5 gap-0.5" style={{ pointerEvents: 'none' }}>
        <Text variant="caption">
          {joinDetails(showsScope && scopeName, describeLinkAccess(link))}
        </Text>
        {hasUnsyncedEdit ? (
          <Text variant="caption" color="warningText">
            Your change applies once synced
          </Text>
        ) : (
          <Text variant="caption">{describeLinkUse(link)}</Text>
        )}
      </View>
      <Divider className="mt-3.5" />
      <SwitchRow
        label="Allow downloads"
        value={link.allowDownload}
        isDisabled={link.allowDownload ? !canClose : !canEdit}
        onValueChange={(allowDownload) => update.run(link.id, { allowDownload })}
      />
      {!isViewer && <LinkActions link={link} canRevoke={canClose} />}
      <EditLinkSheet isVisible={isEditing} link={link} onClose={() => setIsEditing(false)} />
    </Card>
  );
}
