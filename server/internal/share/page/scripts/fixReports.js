import { findElements, getElement, showToast } from './dom.js';
import { setFieldError, setUpForm } from './forms.js';
import { refreshRegions } from './refresh.js';
import { sendRequest, TRANSFER_TIMEOUT_MS } from './requests.js';

const BYTES_PER_MEGABYTE = 1_048_576;

/**
 * Previews and checks the photo that is chosen in form.
 * @param {HTMLFormElement} form
 */
function setUpPhotoPicker(form) {
  const input = getElement('[type=file]', HTMLInputElement, form);
  const removeButton = getElement('[data-removes-photo]', HTMLButtonElement, form);
  const preview = Object.assign(new Image(), { alt: '' });

  function showChosenPhoto() {
    const photo = input.files?.[0];
    const maxBytes = Number(input.dataset.maxBytes);
    const sizeMessage = `File too large (max ${maxBytes / BYTES_PER_MEGABYTE} MB)`;
    setFieldError(input, photo && photo.size > maxBytes ? sizeMessage : '');
    removeButton.hidden = !photo;
    URL.revokeObjectURL(preview.src);
    preview.remove();
    if (!photo) return;
    preview.src = URL.createObjectURL(photo);
    getElement('.photo-picker-preview', HTMLElement, form).append(preview);
  }

  function removePhoto() {
    input.value = '';
    showChosenPhoto();
  }

  input.addEventListener('change', showChosenPhoto);
  removeButton.addEventListener('click', () => {
    removePhoto();
    input.focus();
  });
  return { getPhoto: () => input.files?.[0], removePhoto };
}

export function setUpFixReportForms() {
  for (const form of findElements('.fix-report-form', HTMLFormElement)) {
    const picker = setUpPhotoPicker(form);
    setUpForm(form, {
      send(url, values) {
        const body = new FormData();
        for (const [name, value] of Object.entries(values)) body.append(name, value);
        // The server streams the photo, so it must be the last part.
        const photo = picker.getPhoto();
        if (photo) body.append('photo', photo);
        return sendRequest(url, { method: 'POST', body }, TRANSFER_TIMEOUT_MS);
      },
      async onSent() {
        await refreshRegions();
        picker.removePhoto();
        form.closest('dialog')?.close();
        getElement(`#snag-${form.dataset.pinId} summary`, HTMLElement).focus();
        showToast('Marked as fixed. The site team will check it.');
      },
    });
  }
}
