import isEqual from 'fast-deep-equal';

export function assertEqual(name: string, actual: unknown, expected: unknown): void {
  if (!isEqual(actual, expected))
    throw new Error(`${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}.`);
}
