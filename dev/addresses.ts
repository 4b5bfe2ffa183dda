export const API_PORT: string = process.env.API_PORT ?? '8080';
export const PREVIEW_PORT: string = process.env.PREVIEW_PORT ?? '8081';
export const INBOX_PORT: string = process.env.INBOX_PORT ?? '8025';

/** Where `npm run dev` serves each part on this computer. */
export const DEV_ADDRESSES = {
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  inboxUrl: `http://127.0.0.1:${INBOX_PORT}`,
  previewUrl: `http://localhost:${PREVIEW_PORT}`,
};
