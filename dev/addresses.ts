export const { API_PORT = '8080', PREVIEW_PORT = '8081', INBOX_PORT = '8025' } = process.env;

/** Where `npm run dev` serves each part on this computer. */
export const DEV_ADDRESSES = {
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  inboxUrl: `http://127.0.0.1:${INBOX_PORT}`,
  previewUrl: `http://localhost:${PREVIEW_PORT}`,
};
