import { buildNameKey } from '../../src/domain/nameKey';
import { splitPeople } from '../../src/domain/people';

test.each([
  ["Joe's", 'joes'],
  ['JOE’S', 'joes'],
  ['Joeʼs ', 'joes'],
  ['Café  Élan', 'cafe elan'],
  ['Cafe\u0301', 'cafe'],
  ['Phở Bò', 'pho bo'],
  ['Smørrebrød', 'smorrebrod'],
  ['Weißwurst', 'weisswurst'],
  ['İskender', 'iskender'],
  ['Stir–fry', 'stir fry'],
  ['Fish & Chips!', 'fish chips'],
  ['Ｓｕｓｈｉ\u3000１', 'sushi 1'],
  ['麺屋「かぜ」', '麺屋かぜ'],
  ['ｶﾞｽﾄ', 'ガスト'],
  ['비빔밥', '비빔밥'],
  ['ผัดไทย', 'ผัดไทย'],
  ['Pizza ❤️', 'pizza'],
  ['寿司❤️', '寿司'],
  ['🍕', '🍕'],
  ['???', '???'],
])('the key of %j is %j', (name, expectedKey) => {
  expect(buildNameKey(name)).toBe(expectedKey);
});

test.each([
  ['ข้าว', 'ขาว'],
  ['かぎ', 'かき'],
  ['दाल', 'दल'],
  ['🍕', '🍔'],
])('%s and %s have different keys', (first, second) => {
  expect(buildNameKey(first)).not.toBe(buildNameKey(second));
});

test.each([
  ['maya, Tom and me', ['Maya', 'Tom', 'Me']],
  ['Maya, Tom, and Zoë', ['Maya', 'Tom', 'Zoë']],
  ['Sandra & Andy', ['Sandra', 'Andy']],
  ['Zoe, Zoë', ['Zoë']],
  ['', []],
])('%j names the people %j', (forWhom, expectedNames) => {
  expect(splitPeople(forWhom).map((person) => person.name)).toEqual(expectedNames);
});
