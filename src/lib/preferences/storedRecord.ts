export type Validator = (value: unknown) => boolean;

export type Validators<Fields> = Record<keyof Fields, Validator>;

export const isBoolean: Validator = value => typeof value === 'boolean';

export const isString: Validator = value => typeof value === 'string';

export function acceptOneOf(allowedValues: readonly unknown[]): Validator {
  return value => allowedValues.includes(value);
}

export function acceptRange({ min, max }: { min: number; max: number }): Validator {
  return value => typeof value === 'number' && value >= min && value <= max;
}

function parseObject(json: string | undefined): Record<string, unknown> {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

/** Reads a stored JSON object. Each missing or invalid field takes its default, and the others are kept. */
export function parseStoredRecord<Fields extends object>(
  json: string | undefined,
  defaults: Fields,
  validators: Validators<Fields>,
): Fields {
  const storedFields = parseObject(json);
  const validEntries = Object.entries<Validator>(validators)
    .filter(([key, isValid]) => isValid(storedFields[key]))
    .map(([key]) => [key, storedFields[key]]);
  return { ...defaults, ...Object.fromEntries(validEntries) };
}
