export function findDuplicates(values: readonly string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
