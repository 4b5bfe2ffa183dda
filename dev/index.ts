import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createServices } from '@/store/services';

import { App } from '../App';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { switchedAdapter } from './browser/network';
import { mountPreviewControls } from './previewControls';
import type { PreviewHandle, PreviewSettings } from './previewSettings';

const MAX_PHONE_WIDTH_PX = 600;

const settings: PreviewSettings = window.previewSettings ?? {
  apiUrl: process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? '',
  inboxUrl: process.env.EXPO_PUBLIC_PREVIEW_INBOX_URL,
};

/** Loads this page again in a phone-sized frame, so that the app measures a phone's window. */
function showPhoneFrame() {
  const frame = { id: 'phone', title: 'Snaglens', src: location.href, allow: 'clipboard-write' };
  document
    .getElementById('root')
    ?.replaceWith(Object.assign(document.createElement('iframe'), frame));
}

async function startApp() {
  const { device, handle } = await createBrowserDevice(settings);
  const services = createServices(device, switchedAdapter);

  const signIn: PreviewHandle['signIn'] = async (credentials, organisationName) => {
    await services.session.signIn(credentials);
    services.session.updateAccount(({ memberships }) => ({
      selectedOrgId: memberships.find(({ orgName }) => orgName === organisationName)?.orgId,
    }));
  };
  window.preview = Object.assign(handle, { signIn });

  registerRootComponent(() => createElement(App, { services }));
  if (settings.inboxUrl) mountPreviewControls(services.client, settings.inboxUrl);
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) showPhoneFrame();
else void startApp();
