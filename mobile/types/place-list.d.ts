// Declared here so that types can be checked before the list is generated.
declare module '~/assets/generated/places.json' {
  const rows: [name: string, municipality: string, lat: number, lng: number, ...others: string[]][];
  export default rows;
}
