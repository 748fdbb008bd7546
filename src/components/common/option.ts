/** One choice of a segmented control, a chip group or a select field. */
export interface Option<Value extends string | number> {
  value: Value;
  label: string;
}
