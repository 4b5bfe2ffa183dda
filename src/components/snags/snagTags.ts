import { parseISO } from 'date-fns/parseISO';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';

import type { Tone } from '@/components/common/tones';
import type { Snag } from '@/types/records';
import { countDaysUntil, formatDay } from '@/utils/dates';
import { formatCount } from '@/utils/format';

interface SnagTag {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

function getDueTag(dueDate: string, now: Date): SnagTag {
  const dayCount = countDaysUntil(dueDate, now);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'accent' };
  return { label: `Due ${formatDay(dueDate, now)}` };
}

/** The trade, then whatever most needs the reader's attention. */
export function listSnagTags({ state, task }: Snag, today: string): SnagTag[] {
  const tags: SnagTag[] = task.trade ? [{ label: task.trade }] : [];
  if (state === 'resolved') return [...tags, { label: 'Resolved', tone: 'success', icon: Check }];
  if (state === 'readyToCheck') return [...tags, { label: 'Ready to check', tone: 'warning' }];
  if (task.dueDate) tags.push(getDueTag(task.dueDate, parseISO(today)));
  if (task.priority === 'high') tags.push({ label: 'High priority', tone: 'accent' });
  return tags;
}
