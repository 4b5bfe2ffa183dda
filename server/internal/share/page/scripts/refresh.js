import { localiseDates } from './dates.js';
import { findElements } from './dom.js';
import { sendRequest } from './requests.js';

/** @type {Promise<void> | undefined} */
let pendingRenewal;

/** Returns the server's current rendering of this URL, or nothing if the request fails. */
async function fetchCurrentPage() {
  try {
    const response = await sendRequest(location.href);
    return new DOMParser().parseFromString(await response.text(), 'text/html');
  } catch {
    return undefined;
  }
}

/**
 * Replaces each `data-region` element with its current version. Forms are outside the regions, so
 * drafts stay. If the request fails, the page stays as it is.
 */
export async function refreshRegions() {
  const currentPage = await fetchCurrentPage();
  for (const region of document.querySelectorAll('[data-region]')) {
    const currentRegion = currentPage?.getElementById(region.id);
    if (!currentRegion) continue;
    localiseDates(currentRegion);
    region.replaceWith(currentRegion);
  }
}

/** @param {HTMLImageElement} image */
function isLoaded(image) {
  return image.complete && image.naturalWidth > 0;
}

/** Gives each image that has not loaded its current signed URLs. */
async function replaceImageUrls() {
  const currentPage = await fetchCurrentPage();
  for (const image of findElements('img[id]', HTMLImageElement)) {
    const currentImage = currentPage?.getElementById(image.id);
    if (!currentImage) continue;
    if (image.dataset.displaySrc) image.dataset.displaySrc = currentImage.dataset.displaySrc;
    const currentUrl = currentImage.getAttribute('src') ?? '';
    // Setting an unchanged URL would retry a broken image for ever.
    if (!isLoaded(image) && currentUrl !== image.getAttribute('src')) image.src = currentUrl;
  }
}

function renewImageUrls() {
  pendingRenewal ??= replaceImageUrls().finally(() => (pendingRenewal = undefined));
}

/** Renews the image URLs, which expire, when an image fails or the visitor returns to the page. */
export function watchImageExpiry() {
  // The error event does not bubble.
  document.addEventListener('error', renewImageUrls, { capture: true });
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) renewImageUrls();
  });
  const images = findElements('img[id]', HTMLImageElement);
  if (images.some((image) => image.currentSrc && image.complete && !isLoaded(image))) {
    renewImageUrls();
  }
}
