export interface Choice<Value extends string> {
  value: Value;
  label: string;
  /** A second line, where the control has room for one. */
  detail?: string;
}

export interface ChoiceProps<Value extends string> {
  /** Names the set of choices. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Makes a list of choices searchable. */
export interface ChoiceSearch<Value extends string> {
  /** Names the search box. */
  label: string;
  find: (choices: readonly Choice<Value>[], typed: string) => Choice<Value>[];
}
