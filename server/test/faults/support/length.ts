/** `npm run faults` takes the second value, and `npm test` the first. */
export const shortOrLong = (short, long) => (process.env.FAULTS === 'long' ? long : short);

export const seed = Number(process.env.FAULTS_SEED ?? 1);
