export { common } from './common';
export { problems } from './problems';
export { qr } from './qr';
export { receipt } from './receipt';
export { refusals } from './refusals';
export { transactions } from './transactions';
