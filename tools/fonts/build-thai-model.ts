// Copies the Thai word boundary model from the budoux package (Apache License 2.0).
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { model } from '../node_modules/budoux/module/data/models/th.js';

await writeFile(
  path.join(
    import.meta.dirname,
    '../../src/lib/storybook/fonts/thai-word-model.json',
  ),
  JSON.stringify(model),
);
