import { TEST_PENDING_STAFF, TEST_STAFF } from '../../test-logins.ts';
import { BAKERY_OFFERS } from './bakery-offers.ts';
import { MIXED_OFFERS } from './mixed-offers.ts';
import type { LocationTemplate } from './types.ts';

export const TEST_BAKERY: LocationTemplate = {
  ownerPhone: TEST_STAFF.phone,
  name: 'Таңғы бидай',
  category: 'bakery',
  address: 'пр. Абая, 52',
  pickupNote:
    'Вход с проспекта. Подойдите к стойке справа от кассы и покажите код, в очереди стоять не нужно.',
  photoStyle: ['awning', 'yellow'],
  offers: [BAKERY_OFFERS.pastryOfTheDay, BAKERY_OFFERS.sourdough, MIXED_OFFERS.breakfast],
  reviewStars: [5, 5, 4, 5, 5, 5, 4, 5, 5, 5, 3, 5, 5, 5, 4, 5, 5, 5, 5, 4, 5, 5, 4, 5],
};

export const TEST_PENDING_CAFE: LocationTemplate = {
  ownerPhone: TEST_PENDING_STAFF.phone,
  name: 'Кофейня «Күнбағыс пен кекс»',
  category: 'cafe',
  address: 'ул. Сатпаева, 90',
  pickupNote: 'Боксы выдаёт бариста у стойки.',
  photoStyle: ['arches', 'yellow'],
  offers: [MIXED_OFFERS.coffeeShop],
  reviewStars: [],
};

/** The test bakery sold this yesterday and has not listed it today, so staff can repeat it. */
export const YESTERDAY_OFFER = MIXED_OFFERS.familyTea;
