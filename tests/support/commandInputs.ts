import * as fc from 'fast-check';
import * as z from 'zod/mini';
import { commands } from '@/domain/commands/registry';
import { idSchema } from '@/domain/common/schemas';

const ID_PATTERN = z.toJSONSchema(idSchema).pattern;
const UNKNOWN_IDS = ['unknown-id', 'constructor', 'x'.repeat(200)];
const DATES = ['2027-01-07', '2027-01-08', '2027-03-01', '2024-02-29', '0000-01-01', '9999-12-31'];
const TEXTS = ['Muḓau', '<b>=1+1</b>\r\n', '__proto__', '../x', '🔧', '\u0000'];

/** Fields whose format the JSON Schema does not describe. */
const TEXTS_BY_FIELD_NAME = {
  email: [' New@Example.org ', 'thandi@example.org'],
  identityNumber: ['', '0001015009085'],
};

const OVERSIZED_TEXT = 'x'.repeat(100_000);
const OVERSIZED_ITEM_COUNT = 1001;

/** Values that no field of the given JSON Schema type may accept. */
const INVALID_VALUES_BY_TYPE = {
  string: [7, true, [], {}, OVERSIZED_TEXT],
  integer: ['7', 1.5, 1e100, [], {}],
  boolean: ['true', 1, [], {}],
  array: ['x', 7, {}],
  object: ['x', 7, []],
};

export function getInputJsonSchema(commandName) {
  return z.toJSONSchema(commands[commandName].inputSchema, { io: 'input' });
}

function createStringArbitrary(schema, storedIds) {
  if (schema.pattern === ID_PATTERN) {
    const unknownId = fc.constantFrom(...UNKNOWN_IDS);
    return storedIds.length === 0
      ? unknownId
      : fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...storedIds) }, unknownId);
  }
  if (schema.format === 'date') return fc.constantFrom(...DATES);
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.constantFrom(...TEXTS, 'x'.repeat(schema.maxLength ?? 0));
}

/**
 * Generates values with the shape of a JSON Schema and extreme content. getStoredIds returns the
 * ids that a field name refers to, so that a command gets past its lookups.
 */
export function createInputArbitrary(schema, getStoredIds = () => [], fieldName = '') {
  const createChild = (childSchema, childName = fieldName) =>
    createInputArbitrary(childSchema, getStoredIds, childName);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => createChild(option)));
  if (fieldName in TEXTS_BY_FIELD_NAME) return fc.constantFrom(...TEXTS_BY_FIELD_NAME[fieldName]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties);
      return fc.record(
        Object.fromEntries(fields.map(([name, field]) => [name, createChild(field, name)])),
      );
    }
    case 'array':
      return fc.array(createChild(schema.items), { minLength: schema.minItems ?? 0, maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, getStoredIds(fieldName));
    case 'integer':
      return fc.constantFrom(1, 2, schema.minimum, schema.maximum);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`field ${fieldName} has the unsupported type ${schema.type}`);
  }
}

async function generateValue(schema, isValid = () => true) {
  const arbitrary = createInputArbitrary(schema);
  const value = (await fc.sample(arbitrary, { seed: 1, numRuns: 200 })).find(isValid);
  if (value === undefined)
    throw new Error(`no valid value was generated for ${JSON.stringify(schema)}`);
  return value;
}

/** Yields copies of value, each with one part of a wrong type or over every size limit. */
async function* iterateCorruptions(fieldSchema, value, path) {
  const schema = fieldSchema.anyOf?.[0] ?? fieldSchema;
  yield* INVALID_VALUES_BY_TYPE[schema.type].map((input) => ({ path, input }));
  if (schema.type === 'array') {
    const item = value?.[0] ?? (await generateValue(schema.items));
    yield { path, input: Array(OVERSIZED_ITEM_COUNT).fill(item) };
    for await (const part of iterateCorruptions(schema.items, item, `${path}.0`)) {
      yield { ...part, input: [part.input] };
    }
  }
  if (schema.type === 'object') {
    const object = value ?? (await generateValue(schema));
    for (const [name, field] of Object.entries(schema.properties)) {
      for await (const part of iterateCorruptions(field, object[name], `${path}.${name}`)) {
        yield { ...part, input: { ...object, [name]: part.input } };
      }
    }
  }
}

/** Returns `{ path, input }` for inputs that the command's schema accepts except at path. */
export async function listInvalidInputs(commandName) {
  const schema = getInputJsonSchema(commandName);
  const { inputSchema } = commands[commandName];
  const validInput = await generateValue(schema, (input) => inputSchema.safeParse(input).success);
  const invalidInputs = [{ path: 'input', input: null }];
  for await (const corruption of iterateCorruptions(schema, validInput, 'input')) {
    invalidInputs.push(corruption);
  }
  return invalidInputs;
}
