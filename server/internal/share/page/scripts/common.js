import { localiseDates } from './dates.js';
import { addClickListener, findElements, getElement } from './dom.js';
import { watchImageExpiry } from './refresh.js';
import { setUpReportDownload } from './report.js';

function setUpSheets() {
  addClickListener('[data-opens]', (button) => {
    getElement(`#${button.dataset.opens}`, HTMLDialogElement).showModal();
  });
  addClickListener('[data-closes]', (button) => button.closest('dialog')?.close());
  addClickListener('dialog', (dialog, event) => {
    // A click on the backdrop has the dialog as its target and lies outside its box.
    const { left, right, top, bottom } = dialog.getBoundingClientRect();
    const isOutside = event.x < left || event.x > right || event.y < top || event.y > bottom;
    if (event.target === dialog && isOutside) dialog.closest('dialog')?.close();
  });
}

function loadAllImages() {
  for (const image of findElements('img[loading]', HTMLImageElement)) image.loading = 'eager';
}

function setUpPrinting() {
  addEventListener('beforeprint', loadAllImages);
  addClickListener('#print-button', async () => {
    loadAllImages();
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    print();
  });
}

/** Sets up what every view of a link has. */
export function setUpPage() {
  localiseDates(document);
  watchImageExpiry();
  setUpSheets();
  setUpPrinting();
  setUpReportDownload();
}
