import { describeBatch } from './describeBatch';

describeBatch(1);
