import airFilters from '../../assets/reference/air-filters.json';
import applianceBulbs from '../../assets/reference/appliance-bulbs.json';
import batteries from '../../assets/reference/batteries.json';
import bulbBases from '../../assets/reference/bulb-bases.json';
import bulbShapes from '../../assets/reference/bulb-shapes.json';
import fridgeFilters from '../../assets/reference/fridge-filters.json';
import hoodFilters from '../../assets/reference/hood-filters.json';
import mediaFilters from '../../assets/reference/media-filters.json';
import merv from '../../assets/reference/merv.json';
import waterFilters from '../../assets/reference/water-filters.json';

/** In display order. Typed `unknown` because `parseCatalog` validates the shape. */
export const referenceFiles: unknown = [
  airFilters,
  mediaFilters,
  waterFilters,
  fridgeFilters,
  hoodFilters,
  merv,
  bulbBases,
  bulbShapes,
  applianceBulbs,
  batteries,
];
