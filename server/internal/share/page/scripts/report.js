import { addClickListener, getElement } from './dom.js';
import { describeError, sendRequest, TRANSFER_TIMEOUT_MS } from './requests.js';

const HTTP_ACCEPTED = 202;

/**
 * Repeats the request for as long as the server answers 202.
 * @param {string} url
 */
async function fetchReport(url) {
  for (;;) {
    const response = await sendRequest(url, {}, TRANSFER_TIMEOUT_MS);
    if (response.status !== HTTP_ACCEPTED) return response.blob();
    const delayMs = Number(response.headers.get('Retry-After')) * 1000;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

export function setUpReportDownload() {
  addClickListener('#report-link', async (link, event) => {
    event.preventDefault();
    if (link.hasAttribute('aria-busy')) return;
    const status = getElement('#report-status', HTMLElement);
    link.setAttribute('aria-busy', 'true');
    status.textContent = 'Preparing the report…';
    try {
      const report = await fetchReport(link.getAttribute('href') ?? '');
      const properties = { href: URL.createObjectURL(report), download: link.dataset.fileName };
      Object.assign(document.createElement('a'), properties).click();
      status.textContent = 'The report is in your downloads.';
    } catch (error) {
      status.textContent = describeError(error);
    } finally {
      link.removeAttribute('aria-busy');
    }
  });
}
