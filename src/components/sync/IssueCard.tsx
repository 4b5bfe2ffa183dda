import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/Toast';
import { Touchable } from '@/components/common/Touchable';
import { GalleryPickerSheet } from '@/components/pickers/GalleryPickerSheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { useIssueActions } from '@/hooks/useSync';
import { useCurrentOrganisation } from '@/hooks/useWorkspace';
import type { SyncIssue } from '@/types/sync';
import { formatCount, joinDetails } from '@/utils/format';

import { ChangeThumbnail } from './ChangeThumbnail';
import { IssueDetailsSheet } from './IssueDetailsSheet';

const BUTTON_PROPS = { variant: 'white', size: 'medium', className: 'grow' } as const;

export function IssueCard({ issue }: { issue: SyncIssue }) {
  const { title, text, file, dependants } = issue;
  const { sharing } = useDevice();
  const { orgId, role } = useCurrentOrganisation();
  const actions = useIssueActions();
  const [openStep, setOpenStep] = useState<'details' | 'gallery' | 'discard'>();
  const close = () => setOpenStep(undefined);
  const retry = useAsyncAction(actions.retry);
  const saveCopy = useAsyncAction(sharing.shareFile);
  const addToGallery = useAsyncAction(async (galleryId: string) => {
    await actions.addToGallery(issue, { orgId, galleryId });
    showToast('Added to the gallery.');
  });
  const dependantsText = dependants.length > 0 && formatCount(dependants.length, 'related change');

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-start gap-3">
        <ChangeThumbnail file={file} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {issue.locationName !== undefined && (
            <Text variant="caption" numberOfLines={1}>
              {issue.locationName}
            </Text>
          )}
          <Text variant="caption" color="text">
            {issue.explanation}
          </Text>
        </View>
        <View className="-mr-1 -mt-2">
          <IconButton
            icon={Trash}
            label={`Discard ${title}`}
            variant="plain"
            onPress={() => setOpenStep('discard')}
          />
        </View>
      </View>
      {(text !== undefined || dependantsText) && (
        <Touchable
          accessibilityHint="Shows everything in this change"
          onPress={() => setOpenStep('details')}
          className="min-h-touchTarget flex-row items-center gap-2 rounded-input bg-surfaceStrong px-3 py-2"
        >
          <Text variant="chip" weight="regular" numberOfLines={2} className="flex-1">
            {joinDetails(dependantsText && `With ${dependantsText}`, text)}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Touchable>
      )}
      <View className="flex-row flex-wrap gap-2">
        {issue.canAddToGallery && role !== 'viewer' && (
          <Button
            label="Add to a gallery"
            isLoading={addToGallery.isRunning}
            onPress={() => setOpenStep('gallery')}
            {...BUTTON_PROPS}
          />
        )}
        {file && issue.reason !== 'fileMissing' && (
          <Button label="Save a copy" onPress={() => saveCopy.run(file)} {...BUTTON_PROPS} />
        )}
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          isLoading={retry.isRunning}
          onPress={() => retry.run(issue)}
          {...BUTTON_PROPS}
        />
      </View>
      <IssueDetailsSheet isVisible={openStep === 'details'} issue={issue} onClose={close} />
      <GalleryPickerSheet
        isVisible={openStep === 'gallery'}
        title="Add to a gallery"
        onSelect={addToGallery.run}
        onClose={close}
      />
      <ConfirmDialog
        isVisible={openStep === 'discard'}
        title="Discard this change?"
        message={`It's only on this phone, so it will be gone for good${dependantsText ? `, with ${dependantsText}` : ''}.`}
        confirmLabel="Discard"
        onConfirm={() => actions.discard(issue)}
        onClose={close}
      />
    </Card>
  );
}
