import type { components } from '../../src/api/generated/schema';

type Schemas = components['schemas'];

export const cannedResponses = {
  transcribe: {
    text: 'Dinner at Blue Lantern, four stars, dumplings great, skip the noodles.',
  } satisfies Schemas['TranscribeResponse'],
  structure: {
    restaurantName: 'Blue Lantern',
    kind: 'dineIn',
    mode: 'dineIn',
    rating: 4,
    forWhom: null,
    worked: 'dumplings',
    skip: 'noodles',
    notes: null,
    visitDate: null,
    dishes: [
      { name: 'Dumplings', verdict: 'liked', rating: null },
      { name: 'Noodles', verdict: 'disliked', rating: null },
    ],
  } satisfies Schemas['StructureResponse'],
  summary: {
    summary: 'Order the dumplings again, and skip the noodles.',
  } satisfies Schemas['SummaryResponse'],
  advisor: {
    answer: 'Go back to your latest restaurant, and order what you liked there.',
    citedRestaurantIds: ['r1'],
  } satisfies Schemas['AdvisorResponse'],
};
