import { addClickListener, findElements, getElement } from './dom.js';

/**
 * Keeps the open snag, the highlighted marker and the URL's `pin` in step. The URL is replaced and
 * not pushed, so that Back leaves the photo.
 * @param {import('./zoom.js').Zoom} zoom
 */
export function setUpPinSelection(zoom) {
  const snags = findElements('.snag', HTMLDetailsElement);

  /** @param {string | undefined} pinId No snag is open if it is undefined. */
  function selectPin(pinId) {
    for (const snag of snags) snag.open = snag.dataset.pinId === pinId;
    for (const marker of findElements('.pin-link', SVGElement)) {
      const isSelected = marker.dataset.pinId === pinId;
      marker.setAttribute('aria-current', String(isSelected));
      if (isSelected) zoom.centreElement(marker);
    }
    const url = new URL(location.href);
    if (pinId) url.searchParams.set('pin', pinId);
    else url.searchParams.delete('pin');
    history.replaceState(null, '', url);
  }

  addClickListener('.pin-link', (marker, event) => {
    event.preventDefault();
    selectPin(marker.dataset.pinId);
    getElement(`#snag-${marker.dataset.pinId} summary`, HTMLElement).focus({ preventScroll: true });
    getElement('.snag[open]', HTMLElement).scrollIntoView({ block: 'nearest' });
  });

  addClickListener('.snag summary', (summary, event) => {
    event.preventDefault();
    const snag = summary.closest('details');
    selectPin(snag?.open ? undefined : snag?.dataset.pinId);
    snag?.scrollIntoView({ block: 'nearest' });
  });
}
