import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { LANGUAGES } from '../../../shared/contract/common.ts';
import { readTranslations } from '../../setup/translations.ts';
import { inspectLayout } from './inspect-layout.ts';

const PLACEHOLDER = /\{\{\w+\}\}/g;
/** A template with fewer letters, such as "{{value}} m", would also match user content. */
const MIN_TEMPLATE_LETTER_COUNT = 3;

function buildTemplatePattern(template: string) {
  const literals = template
    .split(PLACEHOLDER)
    .map(literal => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(
    `^${literals.join(template.includes('{{count}}') ? '[^\\p{L}]+' : '.+')}$`,
    'u',
  );
}

function buildLanguagePatterns(language: string) {
  return [...readTranslations(language).values()]
    .filter(
      template =>
        template.replace(PLACEHOLDER, '').replace(/\P{L}/gu, '').length >=
        MIN_TEMPLATE_LETTER_COUNT,
    )
    .map(buildTemplatePattern);
}

const PATTERNS = new Map(LANGUAGES.map(language => [language, buildLanguagePatterns(language)]));
const KEY_GROUPS = new Set([...readTranslations('en').keys()].map(key => key.split('.')[0]));
const RAW_VALUE = new RegExp(
  `\\b(${[...KEY_GROUPS].join('|')})\\.\\w|\\{\\{|\\b(undefined|NaN)\\b|\\[object `,
);

function isResourceText(text: string, language: string) {
  return PATTERNS.get(language).some(pattern => pattern.test(text));
}

function isInOtherLanguage(text: string, language: string) {
  return !isResourceText(text, language) && LANGUAGES.some(other => isResourceText(text, other));
}

export async function findTextDefects(page: Page, language: string) {
  const { texts, labels, smallTargets } = await page.evaluate(inspectLayout);
  const allTexts = [...texts.map(({ text }) => text), ...labels];
  // User content may be shortened with an ellipsis; interface text may not.
  const interfaceTexts = texts.filter(
    ({ text }) => isResourceText(text, language) || /₸|\d\d:\d\d/.test(text),
  );
  return [
    ...allTexts.filter(text => RAW_VALUE.test(text)).map(text => `raw key or value: ${text}`),
    ...allTexts
      .filter(text => isInOtherLanguage(text, language))
      .map(text => `wrong language: ${text}`),
    ...interfaceTexts.filter(entry => entry.isTruncated).map(({ text }) => `truncated: ${text}`),
    ...interfaceTexts
      .filter(entry => entry.hasSplitWord)
      .map(({ text }) => `word split across lines: ${text}`),
    ...texts.filter(entry => entry.isOverflowing).map(({ text }) => `overflow: ${text}`),
    ...smallTargets.map(name => `touch target below 44 px: ${name}`),
  ];
}

export async function findAccessibilityDefects(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run(document.body, {
      resultTypes: ['violations'],
      // This rule concerns keyboard scrolling in browsers; native scroll views need no tab stop.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `axe ${id}: ${node.html.slice(0, 200)}`));
}
