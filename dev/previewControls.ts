import type { ApiClient } from '@/api/client';

import { phoneState } from './browser/phoneState';
import { DEMO_ORGANISATION_NAME, DEMO_TEAM, getDemoEmail } from './demo/team';
import { requestSignInCode } from './seed/signInCode';

/** The top page, when the app runs in the phone frame. */
const page = window.parent.document;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
) {
  const element = page.createElement(tag);
  Object.assign(element, properties);
  element.append(...children);
  return element;
}

function createSwitch(label: string, isOn: boolean, onChange: (isOn: boolean) => void) {
  const input = createElement('input', { type: 'checkbox', checked: isOn });
  input.onchange = () => onChange(input.checked);
  return createElement('label', {}, input, ` ${label}`);
}

function createSwitches() {
  const { isOffline, isStorageFull, cameraPermission } = phoneState.getState();
  return [
    createSwitch('No signal', isOffline, (isOn) => phoneState.setState({ isOffline: isOn })),
    createSwitch('Storage full', isStorageFull, (isOn) =>
      phoneState.setState({ isStorageFull: isOn }),
    ),
    createSwitch('Camera denied', cameraPermission === 'denied', (isOn) =>
      phoneState.setState({ cameraPermission: isOn ? 'denied' : 'granted' }),
    ),
  ];
}

/** Draws the sign-in shortcuts and the phone's switches, outside `<App>`. */
export function mountPreviewControls(client: ApiClient, inboxUrl: string): void {
  const alert = createElement('div', { role: 'alert' });

  async function signIn(email: string) {
    alert.textContent = '';
    try {
      const code = await requestSignInCode(client, inboxUrl, email);
      await window.preview.signIn({ email, code }, DEMO_ORGANISATION_NAME);
    } catch (error) {
      alert.textContent = String(error);
    }
  }

  const shortcuts = DEMO_TEAM.map(({ displayName, role }) =>
    createElement(
      'button',
      { onclick: () => signIn(getDemoEmail(displayName)) },
      `${displayName} (${role})`,
    ),
  );
  const panel = createElement(
    'section',
    {},
    createElement('strong', {}, 'Sign in as'),
    ...shortcuts,
    alert,
    createElement('strong', {}, 'Phone'),
    ...createSwitches(),
    createElement('a', { href: inboxUrl, target: '_blank' }, 'Open the mail inbox'),
  );
  const summary = createElement('summary', {}, 'Preview');
  const details = createElement('details', { open: page !== document }, summary, panel);
  page.getElementById('preview-controls')?.replaceChildren(details);
}
