import { readdirSync } from 'node:fs';
import path from 'node:path';
import { compileNativeStyles } from './support/compileNativeStyles';
import { findClassNames, findDroppedClassProps, parseSource } from './support/findClassNames';

const PRODUCT_DIRECTORIES = [
  'components',
  'contexts',
  'hooks',
  'navigation',
  'screens',
  'services',
  'theme',
  'utils',
];

const productSources = PRODUCT_DIRECTORIES.flatMap(directory =>
  readdirSync(directory, { recursive: true }).map(file => path.join(directory, file)),
)
  .concat('App.tsx')
  .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
  .map(filePath => parseSource(filePath));

const { rules } = compileNativeStyles();

function searchProductSources(findMatches) {
  return productSources.flatMap(source =>
    findMatches(source).map(match => `${source.fileName}: ${match}`),
  );
}

function findUnsupportedClassNames(source) {
  return findClassNames(source)
    .filter(className => !className.startsWith('web:'))
    .filter(className => !rules[className] || rules[className].warnings);
}

test('every class in use compiles to a native style without a warning', () => {
  expect(searchProductSources(findUnsupportedClassNames)).toEqual([]);
});

test('no web: variant compiles to a native style', () => {
  expect(Object.keys(rules).filter(className => className.startsWith('web:'))).toEqual([]);
});

test('no class prop goes to a component that ignores it on a phone', () => {
  expect(searchProductSources(findDroppedClassProps)).toEqual([]);
});

test('the class check reports a browser-only class and a misspelled one', () => {
  const source = parseSource(
    'components/Example.tsx',
    `<View className={clsx('flex-1 grid', size === 'small' && 'bg-acent')} />`,
  );

  expect(findUnsupportedClassNames(source)).toEqual(['grid', 'bg-acent']);
});

test.each([
  ['Image', `import { Image } from 'expo-image'`],
  ['Animated.View', `import Animated from 'react-native-reanimated'`],
  ['PagedList', `import PagedList from './PagedList'`],
])('the prop check reports className on %s', (tagName, importStatement) => {
  const source = parseSource(
    'components/Example.tsx',
    `${importStatement}; <${tagName} className="flex-1" />`,
  );

  expect(findDroppedClassProps(source)).toEqual([`<${tagName} className>`]);
});
