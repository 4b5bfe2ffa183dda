import { findElements, showToast } from './dom.js';
import { setUpForm } from './forms.js';
import { refreshRegions } from './refresh.js';
import { postJson } from './requests.js';

export function setUpCommentForms() {
  for (const form of findElements('.comment-form', HTMLFormElement)) {
    setUpForm(form, {
      send: (url, values) => postJson(url, { ...values, pinId: form.dataset.pinId }),
      async onSent() {
        showToast('Comment posted');
        await refreshRegions();
      },
    });
  }
}
