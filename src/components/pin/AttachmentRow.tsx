import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { PhotoImage } from '@/components/common/PhotoImage';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShareFile } from '@/hooks/useShareFile';
import { useUploadStatus } from '@/hooks/useSync';
import { useActions } from '@/hooks/useWorkspace';
import type { Attachment } from '@/types/records';
import { formatBytes, joinDetails } from '@/utils/format';
import { UPLOAD_STATE_LABELS } from '@/utils/uploadText';

/** The types for which the server makes renditions. */
const PREVIEWABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

interface AttachmentRowProps {
  attachment: Attachment;
  canDelete: boolean;
}

/** A press previews an image, and hands any other file to the system share sheet. */
export function AttachmentRow({ attachment, canDelete }: AttachmentRowProps) {
  const { id, fileName, mimeType, sizeBytes } = attachment;
  const actions = useActions();
  const { shareFile } = useShareFile();
  const opening = useAsyncAction(() => shareFile(attachment));
  const upload = useUploadStatus('attachment', id);
  const [openSheet, setOpenSheet] = useState<'preview' | 'delete'>();
  const close = () => setOpenSheet(undefined);
  const isImage = PREVIEWABLE_TYPES.includes(mimeType);
  const details = joinDetails(formatBytes(sizeBytes), UPLOAD_STATE_LABELS[upload.state]);

  return (
    <View className="flex-row items-center rounded-card bg-surface pr-1">
      <Touchable
        aria-label={`Open ${fileName}, ${details}`}
        onPress={() => (isImage ? setOpenSheet('preview') : opening.run())}
        className="flex-1 flex-row items-center gap-3 p-2"
      >
        <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-input bg-white">
          {isImage && (
            <PhotoImage media={attachment} size="thumbnail" style={StyleSheet.absoluteFill} />
          )}
          {!isImage && (opening.isRunning ? <Spinner /> : <Icon icon={FileText} />)}
        </View>
        <View className="flex-1 gap-0.5">
          <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color={upload.state === 'failed' ? 'danger' : undefined}>
            {details}
          </Text>
          {upload.state === 'uploading' && (
            <ProgressBar progress={upload.progress} label={`Uploading ${fileName}`} />
          )}
        </View>
      </Touchable>
      {canDelete && (
        <IconButton
          icon={Trash2}
          label={`Delete ${fileName}`}
          variant="plain"
          onPress={() => setOpenSheet('delete')}
        />
      )}
      <Sheet
        isVisible={openSheet === 'preview'}
        title={fileName}
        subtitle={details}
        onClose={close}
        footer={
          <Button
            label="Share or save"
            icon={Share}
            variant="secondary"
            isLoading={opening.isRunning}
            onPress={opening.run}
          />
        }
      >
        <View className="aspect-[4/5] overflow-hidden rounded-card bg-surface">
          <PhotoImage
            media={attachment}
            size="display"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Sheet>
      <ConfirmDialog
        isVisible={openSheet === 'delete'}
        title="Delete this file?"
        message={`${fileName} is deleted for everyone. This can't be undone.`}
        confirmLabel="Delete file"
        onConfirm={() => actions.deleteAttachment(id)}
        onClose={close}
      />
    </View>
  );
}
