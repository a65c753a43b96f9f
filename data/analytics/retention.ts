/** How long the server keeps each kind of row. The server's purge and the app's text both read this. */
export const RETENTION = {
  eventMonths: 13,
  noteDays: 90,
  /** The Guide's per-install request counts. They hold no request text. */
  guideQuotaDays: 7,
} as const;
