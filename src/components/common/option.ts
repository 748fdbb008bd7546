/** One choice of a segmented control, a chip group or a select field. */
export interface Option<Value> {
  value: Value;
  label: string;
}
