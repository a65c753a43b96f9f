export const compare = {
  tray: {
    open: 'Compare {{count}}',
    clear: 'Clear the compare tray',
    full: 'You can compare up to 3 styles. Remove one first.',
  },
} as const;
