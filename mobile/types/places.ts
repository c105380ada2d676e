/** The home's fields in a profile. `homeSuburb` is null for a GPS pin. */
export type ChosenHome = { homeLat: number; homeLng: number; homeSuburb: string | null };
