import { expect, test } from 'vitest';
import { matchesSearchQuery } from './search.ts';

test.for([
  ['letter case', 'ТӘТТІ', 'Тәтті бокс'],
  ['Russian letters for Kazakh ones', 'татти', 'Тәтті бокс'],
  ['Latin spelling', 'tatti', 'Тәтті бокс'],
  ['word order', 'бокс тәтті', 'Тәтті бокс'],
  ['the first letter', 'к', 'Круассаны'],
  ['an unfinished word', 'выпеч', 'Выпечка дня'],
  ['part of a compound word', 'бургер', 'Чизбургер'],
  ['a missing space', 'coffeeboom', 'Coffee Boom'],
  ['an extra space', 'чиз кейк', 'Чизкейк'],
  ['a Russian ending', 'выпечка', 'Бокс с выпечкой'],
  ['a Russian ending', 'самсой', 'Самса'],
  ['a Russian ending', 'баурсаки', 'Бауырсақ'],
  ['a Russian ending', 'супы', 'Суп дня'],
  ['a Russian ending', 'пирожок', 'Пирожки'],
  ['a Russian ending', 'сладкий', 'Сладкая коробка'],
  ['a Russian ending', 'фруктовый', 'Фрукты'],
  ['a Kazakh ending', 'тәттілер', 'Тәтті бокс'],
  ['an English ending', 'boxes', 'Surprise box'],
  ['a wrong letter', 'круосан', 'Круассан'],
  ['a missing letter', 'медвик', 'Медовик'],
  ['an extra letter', 'лагаман', 'Лагман'],
  ['transposed letters', 'бешбрамак', 'Бешбармак'],
  ['another form of a city name', 'Караганда', 'Қарағанды'],
  ['another form of a city name', 'Чимкент', 'Шымкент'],
  ['an alias', 'pizza', 'Пицца'],
  ['an alias', 'пиццу', 'Pizza box'],
  ['an alias', 'croissants', 'Бокс с круассанами'],
  ['an alias', 'cakes', 'Торты'],
  ['an unfinished alias', 'crois', 'Круассан'],
  ['a symbol', '%', 'Скидка 50%'],
  ['quotes', '"самса"', 'Самса'],
  ['a blank query', '  ', 'Самса'],
])('with %s, "%s" matches "%s"', ([, query, text]) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test.for([
  ['Актау', 'Актобе'],
  ['торт', 'тост'],
  ['торты', 'тосты'],
  ['самса', 'салат'],
  ['нан', 'банан'],
  ['ананас', 'банан'],
  ['самса плов', 'Самса'],
  ['15000', 'Бокс 16000'],
  ['%', 'Самса'],
  ['_', 'Самса'],
  ["'", 'Самса'],
  ['🥐', 'Самса'],
])('"%s" does not match "%s"', ([query, text]) => {
  expect(matchesSearchQuery(text, query)).toBe(false);
});
