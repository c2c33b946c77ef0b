import { runCleanups } from '../support/cleanups';

afterEach(runCleanups);
