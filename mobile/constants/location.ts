/** Indoors, a phone can search for satellites without end. */
export const giveUpOnPositionMs = 15_000;
