export const LINK_PREFIX = 'thocket://';

export const REFRESH_LINK = `${LINK_PREFIX}refresh`;

/** `designId` matches `idSchema`, so it needs no escaping. */
export function createBoardLink(designId: string): string {
  return `${LINK_PREFIX}board/${designId}`;
}
