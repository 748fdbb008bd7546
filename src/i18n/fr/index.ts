export { common } from './common';
export { errors } from './errors';
export { media } from './media';
export { round } from './round';
export { syncPill } from './syncPill';
export { visit } from './visit';
