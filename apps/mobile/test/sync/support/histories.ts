import fc from 'fast-check';

const DEVICE_COUNT = 3;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
/** Selects one of the device's reviews or restaurants, modulo their count. */
const targetIndex = fc.nat(20);
/** Few names, with two spellings of one, so that devices often create the same restaurant. */
const name = fc.constantFrom('Blue Lantern', 'BLUE LANTERN!', 'Casa Oaxaca', 'Siam Corner');
const mode = fc.constantFrom('dineIn', 'takeaway');

function defineStep<Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc
    .tuple(deviceIndex, fc.record(fields))
    .map(([deviceIndex, values]) => ({ type, deviceIndex, ...values }));
  return { weight, arbitrary };
}

const step = fc.oneof(
  defineStep('addReview', 12, { name, mode }),
  defineStep('editReview', 10, { targetIndex, name: fc.option(name, { freq: 2 }), mode }),
  defineStep('deleteReview', 6, { targetIndex }),
  defineStep('renameRestaurant', 5, { targetIndex, name }),
  defineStep('closeRestaurant', 2, { targetIndex }),
  defineStep('deleteRestaurant', 3, { targetIndex }),
  defineStep('deleteAllData', 1, {}),
  defineStep('sync', 30, {
    /** How many cloud changes ago the device's view of the cloud is. */
    staleness: fc.constantFrom(0, 0, 0, 1, 3, 10),
    writeFault: fc.constantFrom(null, null, null, 'storageFull', 'responseLost'),
  }),
  defineStep('stayOffline45Days', 3, {}),
);

export const history = fc.record({
  clockOffsetDays: fc.array(fc.constantFrom(0, 0, 0, -40, -1, 1, 40), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(step, { maxLength: 80, size: 'max' }),
});

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
