import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own cleanup comes later, and lets the app's timers fire outside act before it unmounts.
afterEach(cleanupAsync);
