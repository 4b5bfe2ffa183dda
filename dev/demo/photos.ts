import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import defects from './defects.json';

type FileName = keyof typeof defects;
export type DemoPhotoName = FileName extends `${infer Name}.jpg` ? Name : never;

export function getDemoPhotoPath(name: DemoPhotoName): string {
  return join(__dirname, '../public/photos', `${name}.jpg`);
}

/** Returns the JPEG, its size, and the defects that it shows. */
export async function readDemoPhoto(name: DemoPhotoName) {
  const file = new Blob([await readFile(getDemoPhotoPath(name))], { type: 'image/jpeg' });
  return { file, ...defects[`${name}.jpg`] };
}
