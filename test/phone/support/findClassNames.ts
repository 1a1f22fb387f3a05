import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const CLASS_NAME_IDENTIFIER = /class_?names?(_?by\w+)?$/i;

function listDescendants(node: ts.Node): ts.Node[] {
  const nodes = [node];
  ts.forEachChild(node, child => void nodes.push(...listDescendants(child)));
  return nodes;
}

export function parseSource(filePath: string, text = readFileSync(filePath, 'utf8')) {
  return ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
}

/** Returns the strings that `node` can evaluate to or contain, without those in conditions. */
function listStringValues(node?: ts.Node): string[] {
  if (!node) {
    return [];
  }
  if (ts.isStringLiteralLike(node)) {
    return [node.text];
  }
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(listStringValues);
  }
  if (ts.isBinaryExpression(node)) {
    return listStringValues(node.right);
  }
  if (ts.isArrayLiteralExpression(node)) {
    return node.elements.flatMap(listStringValues);
  }
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties.flatMap(property => listStringValues(property.initializer));
  }
  // Braces, parentheses, `as` and `satisfies`.
  return listStringValues(node.expression);
}

/** Reads `clsx` arguments and every attribute, property or variable named like `className`. */
export function findClassNames(source: ts.SourceFile): string[] {
  return listDescendants(source)
    .flatMap(node => {
      if (ts.isCallExpression(node) && node.expression.getText() === 'clsx') {
        return [...node.arguments];
      }
      return CLASS_NAME_IDENTIFIER.test(node.name?.getText() ?? '') ? [node.initializer] : [];
    })
    .flatMap(listStringValues)
    .flatMap(text => text.match(/\S+/g) ?? []);
}

function findImportSpecifier(source: ts.SourceFile, identifier: string): string | undefined {
  const declaration = source.statements
    .filter(ts.isImportDeclaration)
    .find(({ importClause }) => importClause?.getText().split(/\W+/).includes(identifier));
  return declaration?.moduleSpecifier.text;
}

/** The components that NativeWind registers. Every other library component ignores class props. */
const CORE_COMPONENTS = [
  'ActivityIndicator',
  'KeyboardAvoidingView',
  'Pressable',
  'ScrollView',
  'Switch',
  'Text',
  'TextInput',
  'View',
];

function isClassPropApplied(source: ts.SourceFile, tagName: string, propName: string): boolean {
  const specifier = findImportSpecifier(source, tagName.split('.')[0]);
  if (specifier === undefined) {
    return !new RegExp(`${tagName} = \\S*createAnimatedComponent`).test(source.text);
  }
  if (specifier.startsWith('.')) {
    // The prop's type can be inherited from a library, as PagedList's is from FlashList.
    const componentPath = path.join(path.dirname(source.fileName), `${specifier}.tsx`);
    return new RegExp(`\\b${propName}\\b(?!=)`).test(readFileSync(componentPath, 'utf8'));
  }
  return specifier === 'react-native' && CORE_COMPONENTS.includes(tagName);
}

/** Returns `<Tag prop>` for each class prop that has no effect on a phone. */
export function findDroppedClassProps(source: ts.SourceFile): string[] {
  return listDescendants(source)
    .filter(ts.isJsxAttribute)
    .map(node => ({ tagName: node.parent.parent.tagName.getText(), propName: node.name.getText() }))
    .filter(({ propName }) => CLASS_NAME_IDENTIFIER.test(propName))
    .filter(({ tagName, propName }) => !isClassPropApplied(source, tagName, propName))
    .map(({ tagName, propName }) => `<${tagName} ${propName}>`);
}
