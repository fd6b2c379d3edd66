import { searchKey } from '../search';

/** Units of weight, volume and length, as they are written in the app's languages. */
const MEASURE =
  /^(k?gr?|kilo|(kilo)?gram(me|o)?|lb|libra|livre|pound|oz|onza|arroba|[mc]?l|ltr?|lit(re|er|ro)|gal(l?on(e)?)?|c?m|met(re|er|ro)|yd|yarda?|vara)s?\.?$/;

/** Whether goods in this unit are weighed or measured out, so that any amount's worth can be sold. */
export function isMeasured(unit: string): boolean {
  return MEASURE.test(searchKey(unit));
}
