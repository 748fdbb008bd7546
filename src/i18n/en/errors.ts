/** Keyed by the `errorCode` of the server, of a domain rule or of a form schema. */
export const errors = {
  unknown: 'That did not work, and nothing was changed. Please try again.',
  planning_right_required: 'Planning right required',
  required: 'Fill in this field.',
  storage_full: 'This device is out of storage. Free some space, then try again.',
  time_out_of_range: 'Choose a time between 05:00 and 23:00.',

  // Documents and photos
  body_site_required: 'Choose the body site.',
  camera_unavailable: 'The camera is not responding. Close other apps that use it, then try again.',
  file_missing: 'The image is no longer on this device. Delete this item and take it again.',
  image_not_jpeg: 'The image is damaged. Delete this item and take it again.',
  image_too_large: 'The image is too large to send. Take it again.',
  image_truncated: 'The image is damaged. Delete this item and take it again.',
  media_storage_full: 'The server is out of storage. The image stays here until there is room.',
  too_many_pages: 'A document holds at most 10 pages. Scan the others as a second document.',
};
