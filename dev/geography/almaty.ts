import { ALMATY_STREETS } from './almaty-streets.ts';
import type { CityGeography } from './types.ts';

export const ALMATY: CityGeography = {
  cityId: 'almaty',
  bounds: { southWest: [76.83, 43.175], northEast: [76.99, 43.3] },
  streets: ALMATY_STREETS,
  rivers: [
    {
      names: { ru: 'Большая Алматинка', kk: 'Үлкен Алматы', en: 'Big Almaty River' },
      path: [
        [76.893, 43.177],
        [76.889, 43.204],
        [76.885, 43.21],
        [76.884, 43.218],
        [76.879, 43.227],
        [76.871, 43.233],
        [76.864, 43.247],
        [76.867, 43.292],
      ],
    },
    {
      names: { ru: 'Есентай (Весновка)', kk: 'Есентай', en: 'Esentai' },
      path: [
        [76.964, 43.208],
        [76.95, 43.211],
        [76.932, 43.22],
        [76.921, 43.232],
        [76.92, 43.243],
        [76.914, 43.261],
        [76.898, 43.29],
      ],
    },
    {
      names: { ru: 'Малая Алматинка', kk: 'Кіші Алматы', en: 'Little Almaty River' },
      path: [
        [76.973, 43.201],
        [76.972, 43.211],
        [76.968, 43.223],
        [76.96, 43.238],
        [76.959, 43.248],
        [76.965, 43.258],
        [76.966, 43.277],
        [76.973, 43.293],
      ],
    },
  ],
  parks: [
    {
      names: { ru: 'Парк 28 панфиловцев', kk: '28 панфиловшылар саябағы', en: 'Panfilov Park' },
      shape: 'rectangle',
      bounds: { southWest: [76.95, 43.257], northEast: [76.957, 43.2605] },
    },
    {
      names: { ru: 'Центральный парк', kk: 'Орталық саябақ', en: 'Central Park' },
      shape: 'rectangle',
      bounds: { southWest: [76.965, 43.257], northEast: [76.972, 43.267] },
    },
    {
      names: { ru: 'Зоопарк', kk: 'Хайуанаттар бағы', en: 'Zoo' },
      shape: 'rectangle',
      bounds: { southWest: [76.974, 43.261], northEast: [76.98, 43.267] },
    },
    {
      names: { ru: 'Ботанический сад', kk: 'Ботаникалық бақ', en: 'Botanical Garden' },
      shape: 'rectangle',
      bounds: { southWest: [76.91, 43.215], northEast: [76.921, 43.226] },
    },
    {
      names: {
        ru: 'Парк Первого Президента',
        kk: 'Тұңғыш Президент саябағы',
        en: 'First President Park',
      },
      shape: 'rectangle',
      bounds: { southWest: [76.883, 43.179], northEast: [76.889, 43.194] },
    },
    {
      names: { ru: 'Кок-Тобе', kk: 'Көктөбе', en: 'Kok-Tobe' },
      shape: 'rectangle',
      bounds: { southWest: [76.973, 43.227], northEast: [76.978, 43.235] },
    },
    {
      names: { ru: 'Парк Ганди', kk: 'Ганди саябағы', en: 'Gandhi Park' },
      shape: 'rectangle',
      bounds: { southWest: [76.892, 43.2425], northEast: [76.899, 43.245] },
    },
    {
      names: { ru: 'Family Park', kk: 'Family Park', en: 'Family Park' },
      shape: 'rectangle',
      bounds: { southWest: [76.853, 43.226], northEast: [76.859, 43.229] },
    },
  ],
  lakes: [
    {
      names: { ru: 'Озеро Сайран', kk: 'Сайран көлі', en: 'Lake Sairan' },
      shape: 'rectangle',
      bounds: { southWest: [76.862, 43.238], northEast: [76.869, 43.247] },
    },
  ],
  metroStations: [
    {
      names: { ru: 'Райымбек батыра', kk: 'Райымбек батыр', en: 'Raiymbek Batyr' },
      position: [76.9448, 43.2712],
    },
    {
      names: { ru: 'Жибек Жолы', kk: 'Жібек жолы', en: 'Zhibek Zholy' },
      position: [76.9461, 43.2602],
    },
    { names: { ru: 'Алмалы', kk: 'Алмалы', en: 'Almaly' }, position: [76.9455, 43.2513] },
    { names: { ru: 'Абая', kk: 'Абай', en: 'Abay' }, position: [76.9496, 43.2425] },
    { names: { ru: 'Байконур', kk: 'Байқоңыр', en: 'Baikonur' }, position: [76.9277, 43.2404] },
    {
      names: { ru: 'Театр имени Ауэзова', kk: 'Әуезов театры', en: 'Auezov Theatre' },
      position: [76.9175, 43.2404],
    },
    { names: { ru: 'Алатау', kk: 'Алатау', en: 'Alatau' }, position: [76.8976, 43.239] },
    { names: { ru: 'Сайран', kk: 'Сайран', en: 'Sairan' }, position: [76.8764, 43.2362] },
    { names: { ru: 'Москва', kk: 'Мәскеу', en: 'Moskva' }, position: [76.867, 43.23] },
    { names: { ru: 'Сарыарка', kk: 'Сарыарқа', en: 'Saryarka' }, position: [76.851, 43.22] },
    {
      names: { ru: 'Бауыржан Момышулы', kk: 'Бауыржан Момышұлы', en: 'Momyshuly' },
      position: [76.838, 43.216],
    },
  ],
  landmarks: [
    {
      names: { ru: 'Вознесенский собор', kk: 'Вознесенск шіркеуі', en: 'Ascension Cathedral' },
      position: [76.953, 43.259],
    },
    {
      names: { ru: 'Площадь Республики', kk: 'Республика алаңы', en: 'Republic Square' },
      position: [76.945, 43.238],
    },
    {
      names: { ru: 'Памятник Абаю', kk: 'Абай ескерткіші', en: 'Abay Monument' },
      position: [76.958, 43.243],
    },
    { names: { ru: 'Телебашня', kk: 'Телемұнара', en: 'TV Tower' }, position: [76.976, 43.229] },
    {
      names: { ru: 'Вокзал Алматы-2', kk: 'Алматы-2 вокзалы', en: 'Almaty-2 Station' },
      position: [76.939, 43.274],
    },
  ],
};
