import * as v from 'valibot';

import { scenarioSchema, type Scenario } from './format';

const named = v.object({ name: v.string() });

/** Such as `steps[2].x: This field is missing`. */
function describe({ path, type, expected, received, message }: v.BaseIssue<unknown>) {
  const field = (path ?? [])
    .map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
  if (!field) return message;
  if (type === 'strict_object' && expected === 'never') return `${field}: There is no such field`;
  return `${field}: ${received === 'undefined' ? 'This field is missing' : message}`;
}

/** Throws an error that names the first bad scenario and each of its bad fields. */
export function parseScenarios(text: string): Scenario[] {
  const json: unknown = JSON.parse(text);
  if (!Array.isArray(json)) throw new Error('The file must hold a JSON array of scenarios');
  return json.map((input: unknown, index) => {
    const { success, output, issues } = v.safeParse(scenarioSchema, input, {
      abortPipeEarly: true,
    });
    if (success) return output;
    const name = v.is(named, input) ? ` ("${input.name}")` : '';
    throw new Error(`scenario ${index + 1}${name}: ${issues.map(describe).join('; ')}`);
  });
}
