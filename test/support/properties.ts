import fc from 'fast-check';

/** Checks a property on the same cases every time, so that a failure is never a matter of luck. */
export function forAll<Value>(
  values: fc.Arbitrary<Value>,
  check: (value: Value) => void,
  numRuns = 300,
) {
  fc.assert(
    fc.property(values, value => void check(value)),
    { seed: 1, numRuns },
  );
}
