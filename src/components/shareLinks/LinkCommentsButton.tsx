import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLinkComments, type LinkComment } from '@/hooks/useLinkComments';
import { useSnag } from '@/hooks/useSnags';
import type { ShareLink } from '@/types/records';
import { formatShortTimestamp } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/format';
import { formatSnagReference } from '@/utils/snagState';

/** The link's comment count. It opens the thread. */
export function LinkCommentsButton({ link }: { link: ShareLink }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${formatCount(link.commentCount, 'comment')} on ${link.label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-touchTarget min-w-touchTarget flex-row items-center justify-end gap-1"
      >
        <Icon icon={MessageCircle} size={18} color="textSecondary" />
        <Text variant="chip" color="textSecondary">
          {link.commentCount}
        </Text>
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title="Comments"
        subtitle={link.label}
        onClose={() => setIsOpen(false)}
      >
        <CommentThread linkId={link.id} />
      </Sheet>
    </>
  );
}

function CommentThread({ linkId }: { linkId: string }) {
  const comments = useLinkComments(linkId);
  if (comments.length > 0)
    return comments.map((comment) => <CommentRow key={comment.id} comment={comment} />);
  return (
    <Text color="textSecondary" className="pb-6 pt-2">
      No comments yet. Anything posted through this link shows here.
    </Text>
  );
}

function CommentRow({ comment }: { comment: LinkComment }) {
  const navigation = useNavigation();
  const snag = useSnag(comment.pinId);
  return (
    <View className="flex-row gap-3">
      <Avatar name={comment.authorName} size="small" />
      <View className="flex-1 items-start gap-0.5">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="chip" weight="semibold" className="shrink">
            {comment.authorName}
          </Text>
          {comment.isFixReport && <Tag label="Marked as fixed" tone="warning" />}
          <Text variant="caption">{formatShortTimestamp(comment.createdAt)}</Text>
        </View>
        {comment.text !== '' && <Text selectable>{comment.text}</Text>}
        {snag && (
          <Chip
            icon={MapPin}
            label={joinDetails(formatSnagReference(snag.pin), snag.task.title)}
            onPress={() =>
              navigation.navigate('PhotoViewer', { photoId: snag.photo.id, pinId: snag.id })
            }
          />
        )}
      </View>
    </View>
  );
}
