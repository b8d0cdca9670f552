export { common } from './common';
export { problems } from './problems';
export { refusals } from './refusals';
export { transactions } from './transactions';
