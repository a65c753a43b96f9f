/** Markup that is safe to insert as is. */
export type Html = { markup: string };

type Interpolation = Html | readonly Html[] | string | number;

function serializeValue(value: Interpolation): string {
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
