import { describeBatch } from './describeBatch';

describeBatch(3);
