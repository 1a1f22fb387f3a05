import type { ReviewInput } from '../../../shared/contract/reviews.ts';
import { getCyclicItem } from '../get-cyclic-item.ts';

/** A null entry is a rating without text. */
const FIVE_STAR_TEXTS = [
  'Положили больше, чем я ожидала. Всё свежее, хватило на всю семью.',
  'Өте дәмді, бәрі балғын екен. Рақмет!',
  'Показал код, через минуту уже вышел с пакетом. Удобно.',
  null,
  'Беру третий раз, и каждый раз состав разный. Дети ждут, как подарок.',
  'Бағасына әбден тұрарлық. Тағы да аламын.',
  'Great value, and the staff were kind about my terrible Russian.',
  'За эти деньги просто отлично.',
  'Живу в соседнем доме и ни разу сюда не заходила, а зря. Бокс собрали заранее, рассказали, что внутри и как лучше хранить. Половину съели сразу, остальное оставили на завтрак. Приятно, что еда не пропадает.',
  'Қызметкерлері сыпайы, тапсырысты тез берді.',
  null,
  'Опоздал на десять минут, но меня дождались. Спасибо!',
  'Вкусно!',
  'Отбасымызбен риза болдық. Тамақтың ысырап болмағаны қандай жақсы.',
  'Взяли два бокса в офис, разошлось за пять минут.',
  'Аккуратно упаковано, довезла через весь город без потерь.',
  'Студентке таптырмайтын нәрсе екен.',
  'Не отличить от того, что продают за полную цену.',
  'Теперь захожу по дороге с работы. Рекомендую.',
  'Easy pickup and a generous box. Will be back.',
  'Приветливые ребята, ещё и чаем угостили.',
  'Күткенімнен де көп салыпты.',
  'Всё как в описании, даже чуть больше.',
];

const FOUR_STAR_TEXTS = [
  'Всё вкусно, но пришлось немного постоять в очереди.',
  'Жақсы бокс, тек кіреберісті әрең таптым.',
  'Хороший набор. Хотелось бы чуть больше разнообразия.',
  null,
  'Свежее и недорого. Пакет лучше взять свой.',
  'Дәмі жақсы, бірақ сәл күтіп қалдым.',
  'Good food for the price. The entrance is a little hard to find.',
  'Качество отличное, с парковкой сложно.',
  'Одна позиция не в моём вкусе, но на то и сюрприз.',
  'Нормально, своих денег стоит.',
  'Хорошо, только разбирают быстро — не всегда успеваю.',
];

const CRITICAL_TEXTS = [
  'Ждал минут пятнадцать: бокс начали собирать только при мне.',
  'Жаман емес, бірақ мөлшері аздау көрінді.',
  'Почти всё оказалось одинаковым, рассчитывала на ассорти.',
  'Упаковка раскрылась по дороге. На вкус обычно.',
  'Кассир не сразу понял, что за код я показываю.',
];

function selectTexts(stars: number): (string | null)[] {
  if (stars === 5) {
    return FIVE_STAR_TEXTS;
  }
  return stars === 4 ? FOUR_STAR_TEXTS : CRITICAL_TEXTS;
}

/** Takes consecutive texts from `startIndex`, so that one location's reviews do not repeat. */
export function buildReviews(reviewStars: number[], startIndex: number): ReviewInput[] {
  return reviewStars.map((stars, index) => {
    const texts = selectTexts(stars);
    const usedCount = reviewStars
      .slice(0, index)
      .filter(value => selectTexts(value) === texts).length;
    return { stars, text: getCyclicItem(texts, startIndex + usedCount) };
  });
}
