export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface SignInMail {
  code: string;
  /** The token of the mailed link. */
  token: string;
}

/** Extracts the credentials from the first sign-in mail to `email` in `messages`. */
export function parseSignInMail(messages: Mail[], email: string): SignInMail {
  for (const { to, subject, text } of messages) {
    const code = /\b\d{6}\b/.exec(subject)?.[0];
    const token = /[?&]token=([\w-]+)/.exec(text)?.[1];
    if (to === email && code && token) return { code, token };
  }
  throw new Error(`The inbox has no sign-in mail to ${email}`);
}
