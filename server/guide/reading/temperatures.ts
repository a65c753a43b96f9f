const TEMPERATURE =
  /(?<![\w.])(minus |-)?(\d{1,3}) ?(?:(?:°|degrees?\b|deg\b) ?(celsius|fahrenheit|[cf]\b)?|([cf])\b|(?=out(?:side)?\b(?! of)|and humid))/gi;

/** Without a unit, a reading above this is Fahrenheit. */
const MAX_CELSIUS = 45;
/** Without a unit, a reading in this range is a heat wave in Celsius and a frost in Fahrenheit. */
const MIN_AMBIGUOUS = 15;

function describeCelsius(celsius: number): string {
  if (celsius >= 27) return 'hot weather';
  if (celsius >= 20) return 'warm weather';
  return celsius <= 8 ? 'cold weather' : '';
}

/** Replaces each temperature in `text` with a weather term, or with nothing if it is ambiguous. */
export function describeTemperatures(text: string): string {
  return text.replace(
    TEMPERATURE,
    (_match, sign?: string, digits?: string, unitName?: string, unitLetter?: string) => {
      const value = sign ? -Number(digits) : Number(digits);
      const unit = (unitName ?? unitLetter)?.charAt(0).toLowerCase();
      if (!unit && value >= MIN_AMBIGUOUS && value <= MAX_CELSIUS) return ' ';
      const isFahrenheit = unit ? unit === 'f' : value > MAX_CELSIUS;
      return ` ${describeCelsius(isFahrenheit ? (value - 32) / 1.8 : value)} `;
    },
  );
}
