import type { KeyValueStorage } from '@/device/types';
import type { ProjectSummary } from '@/types/records';

/**
 * The project list as of the last sync cycle. It fills the first screen while the records load,
 * in a time that does not depend on the number of photos and pins.
 */
export class ProjectSummaryCache {
  summaries: readonly ProjectSummary[] = [];
  private readonly storage: KeyValueStorage;
  private readonly storageKey: string;
  private readonly getFileUri: (path: string) => string;

  constructor(storage: KeyValueStorage, storageKey: string, getFileUri: (path: string) => string) {
    this.storage = storage;
    this.storageKey = storageKey;
    this.getFileUri = getFileUri;
  }

  async load(): Promise<void> {
    const json = await this.storage.getItem(this.storageKey);
    const summaries = JSON.parse(json ?? '[]') as ProjectSummary[];
    for (const { coverPhoto } of summaries) {
      if (coverPhoto?.localPath) coverPhoto.localUri = this.getFileUri(coverPhoto.localPath);
    }
    this.summaries = summaries;
  }

  async store(summaries: readonly ProjectSummary[]): Promise<void> {
    const json = serialise(summaries);
    if (json === serialise(this.summaries)) return;
    await (summaries.length > 0
      ? this.storage.setItem(this.storageKey, json)
      : this.storage.removeItem(this.storageKey));
    this.summaries = summaries;
  }
}

function serialise(summaries: readonly ProjectSummary[]): string {
  return JSON.stringify(summaries, (key, value: unknown) =>
    key === 'localUri' ? undefined : value,
  );
}
