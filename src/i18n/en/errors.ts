/** Keyed by the `errorCode` of the server, of a domain rule or of a form schema. */
export const errors = {
  unknown: 'That did not work, and nothing was changed. Please try again.',
  planning_right_required: 'Planning right required',
  required: 'Fill in this field.',
  storage_full: 'This device is out of storage. Free some space, then try again.',
  time_out_of_range: 'Choose a time between 05:00 and 23:00.',
};
