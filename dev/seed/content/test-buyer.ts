import { BAKERY_OFFERS } from './bakery-offers.ts';
import { DESSERT_OFFERS } from './dessert-offers.ts';
import { GROCERY_OFFERS } from './grocery-offers.ts';
import { MEAL_OFFERS } from './meal-offers.ts';
import type { OfferTemplate, PastOrderTemplate, SupportThreadTemplate } from './types.ts';

export const STAFF_CANCELLATION_REASON = 'Отключили электричество, закрываемся раньше. Извините!';

export const UNPAID_OFFER = MEAL_OFFERS.lagman;

/** The Almaty locations that sell these offers are the test buyer's favorites. */
export const FAVORITE_OFFERS: OfferTemplate[] = [
  BAKERY_OFFERS.pastryOfTheDay,
  DESSERT_OFFERS.sweetBox,
  MEAL_OFFERS.plov,
];

/** Each order must be at a different location, because the location identifies it across runs. */
export const TEST_BUYER_ORDERS: PastOrderTemplate[] = [
  { offer: DESSERT_OFFERS.sweetBox, qty: 1, daysAgo: 1, outcome: 'collected' },
  {
    offer: MEAL_OFFERS.plov,
    qty: 2,
    daysAgo: 3,
    outcome: 'collected',
    review: { stars: 5, text: 'Плов был ещё горячий, двух порций хватило на троих.' },
  },
  { offer: MEAL_OFFERS.sushi, qty: 1, daysAgo: 6, outcome: 'staff_cancelled' },
  {
    offer: BAKERY_OFFERS.croissants,
    qty: 1,
    daysAgo: 9,
    outcome: 'collected',
    review: { stars: 4, text: 'Миндальный круассан чудесный, а классический немного помялся.' },
  },
  { offer: MEAL_OFFERS.pizza, qty: 1, daysAgo: 12, outcome: 'no_show' },
  { offer: DESSERT_OFFERS.doughnuts, qty: 1, daysAgo: 15, outcome: 'payment_declined' },
  {
    offer: GROCERY_OFFERS.fruit,
    qty: 2,
    daysAgo: 18,
    outcome: 'collected',
    review: { stars: 5, text: 'Настоящий апорт! Из половины испекли шарлотку.' },
  },
  { offer: GROCERY_OFFERS.cheese, qty: 1, daysAgo: 22, outcome: 'buyer_cancelled' },
  {
    offer: BAKERY_OFFERS.tandoorBread,
    qty: 3,
    daysAgo: 27,
    outcome: 'collected',
    review: { stars: 5, text: 'Самсасы ыстық, наны жұмсақ. Рақмет!' },
  },
];

export const TEST_BUYER_THREADS: SupportThreadTemplate[] = [
  {
    idempotencyKey: 'demo-refund',
    orderCancellationCause: 'staff',
    hoursAgo: 120,
    status: 'closed',
    question: 'Здравствуйте! Заведение отменило мой заказ. Когда вернутся деньги?',
    replies: [
      'Здравствуйте! Мы уже вернули всю сумму вместе с сервисным сбором. Проверьте, пожалуйста, историю операций в Kaspi.',
      'Да, вижу возврат. Спасибо!',
      'Рады помочь. Если появятся вопросы, напишите сюда.',
    ],
  },
  {
    idempotencyKey: 'demo-pickup',
    hoursAgo: 2,
    status: 'open',
    question: 'Может ли заказ забрать моя сестра, если я не успеваю?',
    replies: [
      'Да, конечно. Отправьте ей шестизначный код из заказа: его достаточно назвать сотруднику во время выдачи.',
    ],
  },
];
