import { captureScreen } from '../support/capture-screen';

captureScreen('database-error', { scenario: 'database-error' });
