import { describeBatch } from './describeBatch';

describeBatch(2);
