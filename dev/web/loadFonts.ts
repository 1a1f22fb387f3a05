import { FONT_FAMILIES } from '../../theme/typography';

const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.values(FONT_FAMILIES).map(async family => {
      const url = FONT_URLS[`../../assets/fonts/${family}.ttf`];
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
