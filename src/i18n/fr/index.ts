export { common } from './common';
export { errors } from './errors';
export { media } from './media';
