import type { Snag } from '@/types/records';

import { ROOT_ID, type RecordView } from '../recordView';
import { listChildScopes, listSnags, type SnagScope } from './snags';

interface TitleUse {
  /** The title and the trade. */
  key: string;
  createdAtMs: number;
  snag: Snag;
}

function toTitleUse(snag: Snag): TitleUse {
  const { task, pin } = snag;
  return { key: `${task.title}\n${task.trade}`, createdAtMs: Date.parse(pin.createdAt), snag };
}

function keepLatestUses(useLists: (readonly TitleUse[])[]): TitleUse[] {
  const usesByKey = new Map<string, TitleUse>();
  for (const uses of useLists) {
    for (const use of uses) {
      const latestMs = usesByKey.get(use.key)?.createdAtMs ?? -Infinity;
      if (use.createdAtMs > latestMs) usesByKey.set(use.key, use);
    }
  }
  return [...usesByKey.values()];
}

function listLatestUses(view: RecordView, scope: SnagScope): readonly TitleUse[] {
  return view.derive(scope?.id ?? ROOT_ID, 'titleUses', () => {
    if (scope?.type !== 'gallery') {
      return keepLatestUses(
        listChildScopes(view, scope).map((child) => listLatestUses(view, child)),
      );
    }
    const titledSnags = listSnags(view, scope).filter(({ task }) => task.title);
    return keepLatestUses([titledSnags.map(toTitleUse)]);
  });
}

/**
 * Returns the latest snag of each pair of title and trade, newest first. Each gallery and project
 * keeps its own list, so the sheet of a new pin does not read every snag.
 */
export function listLatestTitledSnags(view: RecordView): readonly Snag[] {
  return view.derive(ROOT_ID, 'latestTitledSnags', () =>
    [...listLatestUses(view, undefined)]
      .sort((first, second) => second.createdAtMs - first.createdAtMs)
      .map(({ snag }) => snag),
  );
}
