const HEADER_VALUES = ['', "' or 1=1 -- %_\\", 'x'.repeat(4000)];
const TEXT_VALUES = [...HEADER_VALUES, 'a\u0000b', '9'.repeat(30), '0000-01-01', '9998-12-31'];
const URL_VALUES = [...TEXT_VALUES, '-1', '০১২', '1900-01-01', '2026-02-30'];

const WRONG_TYPE_VALUES = [undefined, null, [{}]];
const JSON_VALUES_BY_TYPE = {
  string: [...TEXT_VALUES, 'a1\uD800 password', '0000-01-01T00:00:00Z'],
  number: [0, -1, 1.5, 1e308, Number.MAX_SAFE_INTEGER, '100'],
};
const SAMPLES_BY_SCHEMA_TYPE = { integer: 0, number: 0, boolean: false };

const REQUEST_PARTS = {
  path: { name: 'params', values: URL_VALUES },
  query: { name: 'query', values: URL_VALUES },
  header: { name: 'headers', values: HEADER_VALUES },
};

function listJsonMutations(sample, path) {
  const values = [...WRONG_TYPE_VALUES, ...(JSON_VALUES_BY_TYPE[typeof (sample ?? '')] ?? [])];
  const children = typeof sample === 'object' ? Object.entries(sample ?? {}) : [];
  return [
    ...values.map((value) => ({ path, value })),
    ...children.flatMap(([key, child]) => listJsonMutations(child, [...path, key])),
  ];
}

/** One `{ path, value }` per malformed value and per documented parameter or body field. */
export function listMutations({ parameters = [], requestBody }, validRequest) {
  const parameterMutations = parameters.flatMap((parameter) => {
    const { name, values } = REQUEST_PARTS[parameter.in];
    return values.map((value) => ({ path: [name, parameter.name], value }));
  });
  if (!requestBody) return parameterMutations;

  const documentedFields = Object.entries(
    requestBody.content['application/json'].schema.properties
  ).map(([name, { type }]) => [name, SAMPLES_BY_SCHEMA_TYPE[type] ?? '']);
  const sample = { ...Object.fromEntries(documentedFields), ...validRequest.body };
  return [...parameterMutations, ...listJsonMutations(sample, ['body'])];
}

export function applyMutation(target, { path: [key, ...remainingPath], value }) {
  if (key === undefined) return value;
  const child = applyMutation(target?.[key], { path: remainingPath, value });
  return Object.assign(Array.isArray(target) ? [] : {}, target, { [key]: child });
}
