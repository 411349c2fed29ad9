import { readFileSync } from 'node:fs';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL'];

function filtersOf(where) {
  if (!where) return [];
  if (where.compositeFilter) return where.compositeFilter.filters.flatMap(filtersOf);
  const { field, op } = where.fieldFilter ?? where.unaryFilter;
  return [{ path: field.fieldPath, op }];
}

const describeField = (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`;

/** The emulator runs any query. This names the index that production would ask for, if any. */
export function missingIndex(query) {
  const [{ collectionId, allDescendants }] = query.from;
  const scope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const filters = filtersOf(query.where).filter(({ path }) => path !== '__name__');
  const isMatch = ({ op }) => EQUALITIES.includes(op) || op.startsWith('ARRAY');
  const ordered = new Map(
    (query.orderBy ?? []).map(({ field, direction }) => [field.fieldPath, direction]),
  );
  for (const { path } of filters.filter((filter) => !isMatch(filter))) {
    if (!ordered.has(path)) ordered.set(path, 'ASCENDING');
  }
  ordered.delete('__name__');
  const matched = filters
    .filter(isMatch)
    .map(({ path }) => path)
    .filter((path) => !ordered.has(path));
  const sort = [...ordered].map((pair) => pair.join(' '));

  const hasOwnIndex = (path) => {
    const override = fieldOverrides.find(
      (field) => field.collectionGroup === collectionId && field.fieldPath === path,
    );
    if (!override) return !allDescendants;
    return override.indexes.some(
      (index) =>
        (index.queryScope ?? 'COLLECTION') === scope &&
        (!ordered.has(path) || index.order === ordered.get(path)),
    );
  };
  const isSimple = sort.length === 0 || (sort.length === 1 && matched.length === 0);
  if (isSimple && [...matched, ...ordered.keys()].every(hasOwnIndex)) return null;

  // Firestore merges composite indexes that end in the same sort order.
  const prefixes = indexes
    .filter((index) => index.collectionGroup === collectionId && index.queryScope === scope)
    .map(({ fields }) => fields.filter(({ fieldPath }) => fieldPath !== '__name__'))
    .filter(
      (fields) =>
        fields
          .slice(fields.length - sort.length)
          .map(describeField)
          .join() === sort.join(),
    )
    .map((fields) => fields.slice(0, fields.length - sort.length).map(({ fieldPath }) => fieldPath))
    .filter((prefix) => prefix.every((path) => matched.includes(path)));
  const isCovered = prefixes.length > 0 && matched.every((path) => prefixes.flat().includes(path));
  return isCovered
    ? null
    : `No index for ${scope} ${collectionId}: ${[...matched, ...sort].join(', ')}`;
}
