export const adStrings = {
  badge: 'Ad',
  formatLabel: (title: string, message: string): string =>
    `Ad: ${title}. ${message}`,
};
