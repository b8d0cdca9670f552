import { describeBatch } from './describeBatch';

describeBatch(4);
