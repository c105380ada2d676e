/** A translation has English's keys and no others. One that it lacks reads in English. */
export type Words<English> = {
  [Key in keyof English]?: English[Key] extends string ? string : Words<English[Key]>;
};
