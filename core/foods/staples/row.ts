/**
 * The figures are those of one portion. They come from the Food and Nutrient Database for Dietary
 * Studies 2021–2023 of the U.S. Department of Agriculture, Agricultural Research Service.
 */
export type StapleRow = [
  namesWithSlashes: string,
  portion: string,
  grams: number,
  carbsG: number,
  kcal: number,
  usdaCode: number,
];
