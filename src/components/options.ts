export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  options: Option<Value>[];
  /** Null selects nothing, unless it is an option's value. */
  value: Value | null;
  onChange(value: Value): void;
}

/** Turns a table of labels from src/i18n into options, in the table's order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}
