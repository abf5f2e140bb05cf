// A layout spells a record as a list of its values, so that a kind which is stored a million times does not repeat
// its keys. The order is part of the format: a new field goes last, with its usual value. Layouts are written out
// field by field, since a loop over names is several times slower.

export interface Layout<Value> {
  pack(value: Value): unknown[];
  /** It is given whatever a tablet pushed. It may throw, or give what the schemas refuse. */
  unpack(packed: unknown[]): Value;
}

/** Leaves the last values off, as far as they are the usual ones. `usual` lines up with the end of the list. */
export function withoutUsual<Values extends unknown[]>(values: [...Values], usual: unknown[]): Values {
  const required = values.length - usual.length;
  while (values.length > required && values[values.length - 1] === usual[values.length - 1 - required])
    values.pop();
  return values;
}
