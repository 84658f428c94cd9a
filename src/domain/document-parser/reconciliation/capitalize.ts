const ITALIAN_PARTICLES =
  /(?<= )(?:Di|In|E|Ed|A|Con|Su|(?:De|Su|Ne|A)(?:l|llo|lla|lle|i|gli))(?= )|(?<= )(?:D|Dell|Sull|Nell|All)(?=')/g;

/** Converts `D'ANGELO` to `D'Angelo` and `ANNE-SOPHIE` to `Anne-Sophie`. */
export function capitalizeName(name: string): string {
  return name.replace(/\p{L}+/gu, word => word[0] + word.slice(1).replace(/İ/g, 'i').toLowerCase());
}

/** Converts `REGGIO NELL'EMILIA (RE)` to `Reggio nell'Emilia (RE)`. */
export function capitalizePlace(place: string): string {
  return capitalizeName(place)
    .replace(ITALIAN_PARTICLES, particle => particle.toLowerCase())
    .replace(/\(\w{2,3}\)/, region => region.toUpperCase());
}
