import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** A string `name` must match exactly. Controls under an open sheet are not matched. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Presses the buttons with these names, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name).click();
}

export function fillField(page: Page, label: string, text: string) {
  return getControl(page, label, 'textbox').fill(text);
}

/** Opens the gallery "Flat 1" of the project "Kingfisher Wharf" from Projects. */
export function openFirstFlat(page: Page) {
  return pressButtons(page, /^Kingfisher Wharf/, /^Flat 1 /);
}
