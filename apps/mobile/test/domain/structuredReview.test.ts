import { cannedResponses } from '../../dev/aiStandIn/cannedResponses';
import { getDateDaysAgo } from '../../src/domain/dates';
import { parseStructuredReview } from '../../src/domain/structuredReview';

const validResponse = {
  ...cannedResponses.structure,
  forWhom: 'Maya',
  notes: 'Loud',
  visitDate: '2020-02-29',
};

it('keeps every valid value', () => {
  expect(parseStructuredReview(validResponse)).toEqual(validResponse);
});

it.each([
  ['restaurantName', 'x'.repeat(81)],
  ['restaurantName', '   '],
  ['kind', 'delivery'],
  ['mode', 'both'],
  ['rating', 0],
  ['rating', 6],
  ['rating', 4.5],
  ['rating', '4'],
  ['forWhom', 'x'.repeat(81)],
  ['worked', 'x'.repeat(1001)],
  ['skip', ['noodles']],
  ['notes', 'x'.repeat(4001)],
  ['notes', ''],
  ['visitDate', '2021-02-29'],
  ['visitDate', getDateDaysAgo(-1)],
])('blanks an invalid %s and nothing else (case %#)', (field, value) => {
  expect(parseStructuredReview({ ...validResponse, [field]: value })).toEqual({
    ...validResponse,
    [field]: null,
  });
});

it('leaves missing fields blank', () => {
  expect(parseStructuredReview({ rating: 4 })).toMatchObject({
    rating: 4,
    restaurantName: null,
    dishes: [],
  });
});

it('drops a dish without a valid name', () => {
  const dishes = [null, 'Soup', { name: '' }, { name: 'x'.repeat(81) }, { name: 'Bao' }];
  expect(parseStructuredReview({ dishes }).dishes.map(({ name }) => name)).toEqual(['Bao']);
});

it('blanks a dish’s invalid verdict and rating', () => {
  const dishes = [{ name: 'Bao', verdict: 'loved', rating: 11 }];
  expect(parseStructuredReview({ dishes }).dishes).toEqual([
    { name: 'Bao', verdict: null, rating: null },
  ]);
});

it('keeps no more dishes than a review can hold', () => {
  const dishes = Array.from({ length: 60 }, (_, index) => ({ name: `Dish ${index}` }));
  expect(parseStructuredReview({ dishes }).dishes).toHaveLength(50);
});
