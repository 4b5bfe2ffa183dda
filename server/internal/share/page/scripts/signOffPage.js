import { setUpPage } from './common.js';
import { findElements, getElement } from './dom.js';
import { setFieldError, setUpForm } from './forms.js';
import { refreshRegions } from './refresh.js';
import { postJson, RequestError } from './requests.js';
import { createSignaturePad } from './signaturePad.js';

/** @param {HTMLFormElement} form */
function setUpSignOffForm(form) {
  const pad = getElement('#signature', HTMLElement);
  const signature = createSignaturePad(pad, () => setFieldError(pad, ''));
  getElement('#signature-clear', HTMLElement).addEventListener('click', signature.clearStrokes);

  setUpForm(form, {
    validate() {
      const isSigned = signature.getStrokes().some((stroke) => stroke.length > 1);
      setFieldError(pad, isSigned ? '' : 'Draw your signature.');
    },
    async send(url, values) {
      try {
        await postJson(url, {
          signerName: values.name,
          signerCompany: values.company,
          signerEmail: values.email,
          signature: signature.getStrokes(),
          listDigest: getElement('#sign-off-list', HTMLElement).dataset.listDigest,
        });
      } catch (error) {
        // The signature was given for the previous list, so the new list needs a new one.
        if (error instanceof RequestError && error.code === 'listChanged') {
          signature.clearStrokes();
          await refreshRegions();
        }
        throw error;
      }
    },
    onSent() {
      signature.clearStrokes();
      location.replace(getElement('#close-link', HTMLAnchorElement).href);
    },
  });
}

setUpPage();
// An archived project's page has no form.
findElements('#sign-off', HTMLFormElement).forEach(setUpSignOffForm);
