import { setUpCommentForms } from './comments.js';
import { setUpPage } from './common.js';
import { getElement } from './dom.js';
import { setUpFixReportForms } from './fixReports.js';
import { setUpGestures } from './gestures.js';
import { setUpPinSelection } from './pinSelection.js';
import { setUpShortcuts, ZOOM_STEP_FACTOR } from './shortcuts.js';
import { createZoom } from './zoom.js';

const viewport = getElement('#viewport', HTMLElement);
const photo = getElement('#zoom-target', HTMLElement);
const image = getElement('#display-image', HTMLImageElement);
const zoomInButton = getElement('#zoom-in', HTMLButtonElement);
const zoomOutButton = getElement('#zoom-out', HTMLButtonElement);

/** @param {'previous' | 'next' | 'close'} name */
function followLink(name) {
  document.getElementById(`${name}-link`)?.click();
}

function centreFilmstrip() {
  const frame = document.querySelector('.filmstrip [aria-current=true]');
  if (!(frame instanceof HTMLElement)) return;
  const strip = getElement('.filmstrip ul', HTMLElement);
  strip.scrollLeft = frame.offsetLeft - (strip.clientWidth - frame.offsetWidth) / 2;
}

/** Fetches the next photo into the browser's cache once this one has loaded. */
async function preloadNextPhoto() {
  const imageUrl = document.getElementById('next-link')?.dataset.imageUrl;
  await Promise.allSettled([image.decode()]);
  if (imageUrl) new Image().src = imageUrl;
}

const zoom = createZoom(viewport, photo, ({ isAtMinimum, isAtMaximum }) => {
  // A button with the disabled attribute would drop the keyboard focus.
  zoomOutButton.setAttribute('aria-disabled', String(isAtMinimum));
  zoomInButton.setAttribute('aria-disabled', String(isAtMaximum));
});
zoomInButton.addEventListener('click', () => zoom.zoomBy(ZOOM_STEP_FACTOR));
zoomOutButton.addEventListener('click', () => zoom.zoomBy(1 / ZOOM_STEP_FACTOR));

setUpPage();
setUpCommentForms();
setUpFixReportForms();
setUpPinSelection(zoom);
setUpGestures(viewport, zoom, followLink);
setUpShortcuts(zoom, followLink);
centreFilmstrip();
preloadNextPhoto();
