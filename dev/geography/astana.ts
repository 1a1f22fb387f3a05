import { ASTANA_STREETS } from './astana-streets.ts';
import type { CityGeography } from './types.ts';

export const ASTANA: CityGeography = {
  cityId: 'astana',
  bounds: { southWest: [71.38, 51.08], northEast: [71.51, 51.2] },
  streets: ASTANA_STREETS,
  rivers: [
    {
      names: { ru: 'Есиль (Ишим)', kk: 'Есіл', en: 'Esil' },
      path: [
        [71.51, 51.101],
        [71.5, 51.104],
        [71.49, 51.1],
        [71.48, 51.101],
        [71.472, 51.105],
        [71.454, 51.107],
        [71.446, 51.12],
        [71.453, 51.126],
        [71.447, 51.131],
        [71.442, 51.14],
        [71.44, 51.147],
        [71.429, 51.151],
        [71.422, 51.16],
        [71.409, 51.157],
        [71.395, 51.163],
        [71.38, 51.164],
      ],
    },
    {
      names: { ru: 'Акбулак', kk: 'Ақбұлақ', en: 'Akbulak' },
      path: [
        [71.486, 51.17],
        [71.47, 51.161],
        [71.458, 51.155],
        [71.438, 51.148],
      ],
    },
  ],
  parks: [
    {
      names: { ru: 'Центральный парк', kk: 'Орталық саябақ', en: 'Central Park' },
      shape: 'ellipse',
      bounds: { southWest: [71.4133, 51.1524], northEast: [71.4247, 51.1596] },
    },
    {
      names: { ru: 'Ботанический сад', kk: 'Ботаникалық бақ', en: 'Botanical Garden' },
      shape: 'ellipse',
      bounds: { southWest: [71.4088, 51.1015], northEast: [71.4232, 51.1105] },
    },
    {
      names: { ru: 'Президентский парк', kk: 'Президент саябағы', en: 'Presidential Park' },
      shape: 'ellipse',
      bounds: { southWest: [71.4538, 51.1195], northEast: [71.4682, 51.1285] },
    },
    {
      names: { ru: 'Триатлон-парк', kk: 'Триатлон саябағы', en: 'Triathlon Park' },
      shape: 'ellipse',
      bounds: { southWest: [71.4507, 51.1313], northEast: [71.4593, 51.1367] },
    },
    {
      names: { ru: 'Парк Ататюрка', kk: 'Ататүрік саябағы', en: 'Ataturk Park' },
      shape: 'ellipse',
      bounds: { southWest: [71.4309, 51.1507], northEast: [71.4351, 51.1533] },
    },
  ],
  lakes: [],
  metroStations: [],
  landmarks: [
    { names: { ru: 'Байтерек', kk: 'Бәйтерек', en: 'Baiterek' }, position: [71.431, 51.128] },
    { names: { ru: 'Хан Шатыр', kk: 'Хан Шатыр', en: 'Khan Shatyr' }, position: [71.404, 51.1325] },
    { names: { ru: 'Акорда', kk: 'Ақорда', en: 'Ak Orda' }, position: [71.446, 51.126] },
    {
      names: { ru: 'Дворец мира и согласия', kk: 'Бейбітшілік және келісім сарайы', en: 'Pyramid' },
      position: [71.463, 51.123],
    },
    {
      names: { ru: 'Мечеть Хазрет Султан', kk: 'Әзірет Сұлтан мешіті', en: 'Hazrat Sultan Mosque' },
      position: [71.472, 51.125],
    },
    {
      names: { ru: 'Арка Мангилик Ел', kk: 'Мәңгілік Ел қақпасы', en: 'Triumphal Arch' },
      position: [71.43, 51.104],
    },
    { names: { ru: 'ЭКСПО', kk: 'ЭКСПО', en: 'EXPO' }, position: [71.416, 51.089] },
    {
      names: { ru: 'MEGA Silk Way', kk: 'MEGA Silk Way', en: 'MEGA' },
      position: [71.4075, 51.089],
    },
  ],
};
