import { expect, test } from 'vitest';
import { toSearchKeys } from './search-key.ts';

test.for([
  ['baursak', 'бауырсақ баурсак baursak bauyrsaq'],
  ['samsa', 'самса samsa'],
  ['tati', 'тәтті ТӘТТІ татти tatti'],
  ['kruasan', 'круассан kruassan круасан'],
  ['elka', 'Ёлка елка'],
  ['shimkent', 'Шымкент Shymkent Şymkent'],
  ['oskemen', 'Өскемен Oskemen Öskemen'],
  ['kofe', 'кофе kofe coffee'],
  ['pitsa', 'пицца пица pitsa'],
  ['boks', 'бокс box'],
  ['karagandi', 'Қарағанды Qaraghandy Karagandy'],
])('%s is the key of each of: %s', ([key, spellings]) => {
  expect(new Set(toSearchKeys(spellings))).toEqual(new Set([key]));
});

test('a word with homoglyphs from the other script keeps its key', () => {
  expect(toSearchKeys('cамcа caмca тәттi тəттi кpyaccaн dеsеrt')).toEqual([
    'samsa',
    'samsa',
    'tati',
    'tati',
    'kruasan',
    'desert',
  ]);
});

test('punctuation separates words, except for an apostrophe', () => {
  expect(toSearchKeys(' «Алма-Ата», Tom’s ')).toEqual(['alma', 'ata', 'toms']);
});

test('repeated digits are kept', () => {
  expect(toSearchKeys('1100')).toEqual(['1100']);
});

test('text without letters or digits has no keys', () => {
  expect(toSearchKeys('% _ 🥐')).toEqual([]);
});
