import type { FileChooser, Locator, Page } from '@playwright/test';

import type { PhoneState, PreviewSettings } from '../../../dev/previewSettings';
import type { ApiUser } from '../../../dev/seed/apiUser';
import { requestSignInCode } from '../../../dev/seed/signInCode';

/** The app in one browser context, with the controls of the simulated phone. */
export class Phone {
  private constructor(readonly page: Page) {}

  static async launch(page: Page, previewUrl: string, settings: PreviewSettings): Promise<Phone> {
    await page.addInitScript((value) => void (window.previewSettings = value), settings);
    await page.goto(previewUrl);
    const phone = new Phone(page);
    await phone.waitUntilStarted();
    return phone;
  }

  private async waitUntilStarted() {
    await this.page.locator('#root > *').first().waitFor();
  }

  /** Quits and relaunches the app. Storage, files and the phone's state persist. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Signs in with a mailed code, without the Sign-in screen. */
  async signIn({ client, server, user: { email }, membership }: ApiUser) {
    const code = await requestSignInCode(client, server.inboxUrl, email);
    await this.page.evaluate(
      ({ orgName, ...credentials }) => window.preview.signIn(credentials, orgName),
      { email, code, orgName: membership.orgName },
    );
  }

  setState(changes: Partial<PhoneState>) {
    return this.page.evaluate((value) => window.preview.setPhoneState(value), changes);
  }

  /** Cuts or restores all API traffic. The page itself still reloads. */
  setOffline(isOffline: boolean) {
    return this.setState({ isOffline });
  }

  openUrl(url: string) {
    return this.page.evaluate((value) => window.preview.openUrl(value), url);
  }

  /** The last text that the app copied or sent to the share sheet. */
  getSharedText() {
    return this.page.evaluate(() => window.preview.sharedText);
  }

  /** Presses a control that opens the photo or document picker, and picks `files`. */
  async pickFiles(control: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
  }
}
