import fs from 'node:fs';
import path from 'node:path';

import { parseScenarios } from '../../dev/replay/parse';
import { play } from '../../dev/replay/play';

const files = fs.readdirSync(__dirname).filter((file) => file.endsWith('.json'));

describe.each(files)('%s', (file) => {
  test.each(parseScenarios(fs.readFileSync(path.join(__dirname, file), 'utf8')))(
    '$name',
    (scenario) => {
      expect(Object.keys(scenario.expect)).not.toEqual([]);
      expect(play(scenario)).toMatchObject({ result: scenario.expect, failures: [] });
    },
  );
});
