/** One of the things that a control lets the user choose between. */
export interface Option<Value> {
  value: Value;
  label: string;
}
