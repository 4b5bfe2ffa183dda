const BYTE_UNITS = ['bytes', 'KB', 'MB', 'GB'];
const BYTES_PER_UNIT = 1024;

/** `1 photo`, `1,200 photos`, `2 galleries`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}

/** `512 KB`, `6.1 MB`. Units are binary, as in the upload limit. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_UNIT && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** Joins the parts that are present with a middle dot: `KW-02 · 12 galleries`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
