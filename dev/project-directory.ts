import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
