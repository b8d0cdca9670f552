export { common } from './common';
export { problems } from './problems';
export { refusals } from './refusals';
