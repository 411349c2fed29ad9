export interface Option<Value> {
  value: Value;
  label: string;
  /** Other names by which a search finds it. */
  aliases?: string[];
}

/** What every control that picks one of several takes. */
export interface Picking<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}
