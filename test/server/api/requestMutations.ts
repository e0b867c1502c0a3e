const HEADER_VALUES = ['', 'two words', "' or 1=1 --", 'x'.repeat(4000)];

const URL_VALUES = [
  ...HEADER_VALUES,
  'a\u0000b',
  '%_\\',
  '-1',
  '9'.repeat(30),
  '০১২',
  '0000-01-01',
  '1900-01-01',
  '9998-12-31',
  '2026-02-30',
  '00000000-0000-0000-0000-000000000000',
];

const JSON_VALUES = [
  ...URL_VALUES,
  'a1\uD800 password',
  '0000-01-01T00:00:00Z',
  '9998-12-31T23:59:59-23:59',
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  1e308,
  Number.MAX_SAFE_INTEGER,
  [],
  [null],
  {},
];

const REQUEST_PARTS = {
  path: { name: 'params', values: URL_VALUES },
  query: { name: 'query', values: URL_VALUES },
  header: { name: 'headers', values: HEADER_VALUES },
};

function listFieldPaths(value, path) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

/** One `{ path, value }` per malformed value and per documented parameter or body field. */
export function listMutations({ parameters = [], requestBody }, validRequest) {
  const parameterMutations = parameters.flatMap((parameter) => {
    const { name, values } = REQUEST_PARTS[parameter.in];
    return values.map((value) => ({ path: [name, parameter.name], value }));
  });
  if (validRequest.body === undefined) return parameterMutations;

  const documentedFields = Object.keys(
    requestBody?.content['application/json'].schema.properties ?? {}
  );
  const allFields = {
    ...Object.fromEntries(documentedFields.map((name) => [name, null])),
    ...validRequest.body,
  };
  const bodyMutations = listFieldPaths(allFields, ['body']).flatMap((path) =>
    JSON_VALUES.map((value) => ({ path, value }))
  );
  return [...parameterMutations, ...bodyMutations];
}

export function applyMutation(target, { path: [key, ...remainingPath], value }) {
  if (key === undefined) return value;
  const child = applyMutation(target?.[key], { path: remainingPath, value });
  return Object.assign(Array.isArray(target) ? [] : {}, target, { [key]: child });
}
