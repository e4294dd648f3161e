import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildTables } from './genericFoods/buildTables';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/services/foodSearch');

const { table, index } = buildTables();
// One row per line keeps the table's diffs readable.
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'genericFoods.generated.json'),
  `${JSON.stringify(table, null, 1)}\n`,
);
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'genericFoodIndex.generated.json'),
  `${JSON.stringify(index)}\n`,
);
console.log(`Wrote ${table.rows.length} foods and ${index.stems.length} stems.`);
