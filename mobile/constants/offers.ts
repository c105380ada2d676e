/** A list of up to this many offers is short enough to be followed by what she is missing. */
export const shortListLength = 5;
