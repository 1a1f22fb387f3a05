/** Each group lists single words that mean the same but have different search keys. */
export const SEARCH_ALIASES: readonly (readonly string[])[] = [
  ['baguette', 'багет'],
  ['bakery', 'пекарня', 'наубайхана'],
  ['bread', 'хлеб', 'нан'],
  ['brownie', 'брауни'],
  ['cake', 'торт'],
  ['cheesecake', 'чизкейк'],
  ['croissant', 'круассан'],
  ['cupcake', 'капкейк'],
  ['donut', 'doughnut', 'донат', 'пончик'],
  ['eclair', 'эклер'],
  ['pilaf', 'плов', 'палау'],
  ['pizza', 'пицца'],
  ['sandwich', 'сэндвич'],
  ['soup', 'суп'],
  ['yolka', 'ёлка'],
];
