import { splitAnswer } from '../../src/domain/answerLinks';
import type { AdvisorMessage, RestaurantListing } from '../../src/domain/types';

type Citation = AdvisorMessage['citations'][number];

function buildCitation(id: string, restaurantName: string, dishNames: string[] = []): Citation {
  return { restaurantId: id, restaurantName, dishNames, restaurant: { id } as RestaurantListing };
}

/** Returns the answer with each link written as `[text](restaurantId)`. */
function formatLinks(answer: string, ...citations: Citation[]): string {
  return splitAnswer({ id: 'm1', question: '?', createdAt: '', answer, citations })
    .map(({ text, mention }) => (mention ? `[${text}](${mention.restaurantId})` : text))
    .join('');
}

test('an answer without citations is plain text', () => {
  expect(formatLinks('Casa has closed.')).toBe('Casa has closed.');
});

test('restaurant and dish names link in any case', () => {
  expect(formatLinks('Casa’s mole is good.', buildCitation('a', 'Casa', ['Mole']))).toBe(
    '[Casa](a)’s [mole](a) is good.',
  );
});

test('a name inside another word does not link', () => {
  expect(formatLinks('Steady, téa, tea.', buildCitation('a', 'Casa', ['Tea', 'T']))).toBe(
    'Steady, téa, [tea](a).',
  );
});

test('the longer of two overlapping names links', () => {
  const citations = [buildCitation('a', 'Casa'), buildCitation('b', 'Casa Oaxaca')];

  expect(formatLinks('Casa Oaxaca beats Casa.', ...citations)).toBe(
    '[Casa Oaxaca](b) beats [Casa](a).',
  );
});

test.each(['Fish (and) Chips+', 'A.B. [No. 1] $/^*?|{\\', 'Bar-B-Q', '鼎泰豐', 'ส้มตำ', '🍕'])(
  'the name %s is matched literally',
  (name) => {
    expect(formatLinks(`Try ${name} now.`, buildCitation('a', name))).toBe(`Try [${name}](a) now.`);
  },
);

describe('a dish that two restaurants serve', () => {
  const casa = buildCitation('a', 'Casa', ['Tacos']);
  const norte = buildCitation('b', 'Norte', ['Tacos']);

  test('links to the nearer restaurant', () => {
    expect(formatLinks('Get Tacos at Casa, not the Tacos at Norte.', casa, norte)).toBe(
      'Get [Tacos](a) at [Casa](a), not the [Tacos](b) at [Norte](b).',
    );
  });

  test('links to the restaurant in its own sentence', () => {
    expect(formatLinks('Norte has the better Tacos. Casa is next.', casa, norte)).toBe(
      '[Norte](b) has the better [Tacos](b). [Casa](a) is next.',
    );
  });

  test('stays plain text beside a deleted restaurant', () => {
    const deletedCasa = { ...casa, restaurant: null };

    expect(formatLinks('Casa has Tacos. Norte has Tacos.', deletedCasa, norte)).toBe(
      'Casa has Tacos. [Norte](b) has [Tacos](b).',
    );
  });
});
