/** A Wednesday. Every launch starts on this date unless it names another. */
export const TODAY = '2027-03-10';
