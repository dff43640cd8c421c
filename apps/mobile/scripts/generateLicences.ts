/** Writes the list that the Licences screen shows. Run it after changing a dependency or a font. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLicenceList } from './licenceList';

const OUTPUT_PATH = path.resolve(__dirname, '../src/screens/Licences/generated/licences.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildLicenceList(), null, 2)}\n`);
