import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';

import { SnagThumbnail } from '@/components/snags/SnagThumbnail';
import { useRecord } from '@/hooks/useRecords';
import { useSnag } from '@/hooks/useSnags';
import { useUserName } from '@/hooks/useUserName';
import type { GalleryComment, PinEvent, SignOff } from '@/types/records';
import type { ActivityItem } from '@/utils/activity';
import { joinDetails } from '@/utils/format';
import { getSnagTitle } from '@/utils/pinText';
import { describeOutcome } from '@/utils/signOff';
import { formatSnagReference } from '@/utils/snagState';

import { ActivityRowLayout } from './ActivityRowLayout';

const COMMENT = { icon: MessageSquare, tone: 'info', action: 'commented' } as const;
const FIX_REPORT = { icon: Wrench, tone: 'warning', action: 'reported a fix' } as const;
const ASSIGNMENT = { icon: UserCheck, tone: 'accent', action: 'assigned you a snag' } as const;

interface RowProps<Source> {
  record: Source;
  isUnread: boolean;
}

export function ActivityRow({ item, isUnread }: { item: ActivityItem; isUnread: boolean }) {
  switch (item.kind) {
    case 'pinEvent':
      return <PinEventRow record={item.record} isUnread={isUnread} />;
    case 'galleryComment':
      return <GalleryCommentRow record={item.record} isUnread={isUnread} />;
    case 'signOff':
      return <SignOffRow record={item.record} isUnread={isUnread} />;
  }
}

function getEventAppearance({ type }: PinEvent) {
  if (type === 'assigned') return ASSIGNMENT;
  return type === 'fixReported' ? FIX_REPORT : COMMENT;
}

function PinEventRow({ record: event, isUnread }: RowProps<PinEvent>) {
  const navigation = useNavigation();
  const getUserName = useUserName();
  const snag = useSnag(event.pinId);
  if (!snag) return null;
  return (
    <ActivityRowLayout
      {...getEventAppearance(event)}
      actor={event.clientName ?? getUserName(event.actorUserId)}
      subject={joinDetails(formatSnagReference(snag.pin), getSnagTitle(snag))}
      quote={event.excerpt}
      location={joinDetails(snag.gallery.name, snag.project.name)}
      createdAt={event.createdAt}
      thumbnail={<SnagThumbnail snag={snag} side={52} />}
      isUnread={isUnread}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: snag.photo.id, pinId: snag.id })}
    />
  );
}

function GalleryCommentRow({ record: comment, isUnread }: RowProps<GalleryComment>) {
  const navigation = useNavigation();
  const link = useRecord('shareLink', comment.shareLinkId);
  const gallery = useRecord('gallery', link?.galleryId);
  const project = useRecord('project', link?.projectId);
  if (!project) return null;
  return (
    <ActivityRowLayout
      {...COMMENT}
      actor={comment.clientName}
      quote={comment.text}
      location={joinDetails(gallery?.name, project.name)}
      createdAt={comment.createdAt}
      isUnread={isUnread}
      onPress={() =>
        navigation.navigate('ShareLinks', { projectId: project.id, galleryId: gallery?.id })
      }
    />
  );
}

function SignOffRow({ record: signOff, isUnread }: RowProps<SignOff>) {
  const navigation = useNavigation();
  const { projectId, galleryId } = signOff;
  const project = useRecord('project', projectId);
  return (
    <ActivityRowLayout
      icon={BadgeCheck}
      tone="success"
      actor={signOff.signerName}
      action={`signed off ${signOff.scopeName}`}
      subject={describeOutcome(signOff)}
      location={galleryId && project?.name}
      createdAt={signOff.createdAt}
      isUnread={isUnread}
      onPress={() => navigation.navigate('SignOffHistory', { projectId, galleryId })}
    />
  );
}
