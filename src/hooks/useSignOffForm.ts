import { useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { showToast } from '@/components/common/Toast';
import { getScopeRef, type HandoverScope } from '@/store/actions/handoverActions';
import type { Point } from '@/utils/pinGeometry';
import { buildDeclaration } from '@/utils/signOff';
import { simplifyStroke } from '@/utils/strokes';

import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';
import { useSnags } from './useSnags';
import { useActions } from './useWorkspace';

export interface SignerValues {
  signerName: string;
  signerCompany: string;
  signerEmail: string;
  /** Strokes in fractions of the pad. */
  signature: Point[][];
}

/** The field that needs attention may be scrolled out of view. */
function reportMissingInput(errors: FieldErrors<SignerValues>) {
  const { signerName, signature, signerCompany, signerEmail } = errors;
  const { message } = signerName ?? signature ?? signerCompany ?? signerEmail ?? {};
  if (message) showToast(message, { type: 'error' });
}

/**
 * The list follows sync until the first stroke of the signature, and is then held until the
 * signature is cleared. The stored snapshot is therefore the list that was on screen when signed.
 */
export function useSignOffForm(scope: HandoverScope, scopeName: string) {
  const device = useDevice();
  const { createSignOff } = useActions();
  const form = useForm<SignerValues>({
    defaultValues: { signerName: '', signerCompany: '', signerEmail: '', signature: [] },
  });
  const hasSignature = useWatch({ control: form.control, name: 'signature' }).length > 0;

  const currentSnags = useSnags(getScopeRef(scope));
  const [snags, setSnags] = useState(currentSnags);
  if (!hasSignature && snags !== currentSnags) setSnags(currentSnags);

  const outstandingSnags = snags.filter(({ state }) => state !== 'resolved');
  const declaration = buildDeclaration(scopeName, outstandingSnags.length);

  const submission = useAsyncAction(
    form.handleSubmit(async ({ signature, ...signer }) => {
      const strokes = signature.map(simplifyStroke);
      await createSignOff({ ...scope, ...signer, signature: strokes, declaration, snags });
      device.playHaptic('success');
    }, reportMissingInput),
  );

  return {
    form,
    submission,
    declaration,
    outstandingSnags,
    resolvedCount: snags.length - outstandingSnags.length,
  };
}
