import { createGenerator, type SchemaGenerator } from 'ts-json-schema-generator';
import ts from 'typescript';

const ROOT_SOURCE_FILE = 'server/src/app.module.ts';

export interface HandlerSignature {
  /** The name of each parameter's decorator, such as `Body`, by parameter index. */
  parameterDecorators: (string | undefined)[];
  /** The return type without `Promise`. */
  resultType: ts.TypeNode;
}

function getDecoratorName(parameter: ts.ParameterDeclaration): string | undefined {
  const call = ts.getDecorators(parameter)?.[0]?.expression;
  return call && ts.isCallExpression(call) ? call.expression.getText() : undefined;
}

function unwrapPromise(type: ts.TypeNode): ts.TypeNode {
  const isPromise = ts.isTypeReferenceNode(type) && type.typeName.getText() === 'Promise';
  return (isPromise && type.typeArguments?.[0]) || type;
}

/** A component name cannot contain angle brackets, so `Page<City>` becomes `PageOfCity`. */
function toComponentName(typeName: string): string {
  return typeName.replaceAll('<', 'Of').replace(/\W/g, '');
}

function replaceReferences(schema: unknown): object {
  const json = JSON.stringify(schema, (key, value: unknown) =>
    key === '$ref'
      ? `#/components/schemas/${toComponentName(String(value).replace('#/definitions/', ''))}`
      : value,
  );
  return JSON.parse(json) as object;
}

/** Reads the types of the server's source code, which do not exist at run time. */
export class SourceTypes {
  /** The named schemas to which the results of `buildSchema` refer. */
  readonly componentSchemas: Record<string, object> = {};
  private readonly statements: ts.Statement[];
  private readonly generator: SchemaGenerator;

  constructor() {
    const program = ts.createProgram([ROOT_SOURCE_FILE], {
      module: ts.ModuleKind.NodeNext,
      strict: true,
    });
    this.generator = createGenerator({ tsProgram: program, encodeRefs: false });
    this.statements = program
      .getSourceFiles()
      .filter(file => !file.isDeclarationFile)
      .flatMap(file => file.statements);
  }

  getHandlerSignature(className: string, methodName: string): HandlerSignature {
    const method = this.statements
      .filter(ts.isClassDeclaration)
      .find(declaration => declaration.name?.text === className)
      ?.members.filter(ts.isMethodDeclaration)
      .find(member => member.name.getText() === methodName);
    if (!method?.type) {
      throw new Error(`${className}.${methodName} must declare a return type`);
    }
    return {
      parameterDecorators: method.parameters.map(getDecoratorName),
      resultType: unwrapPromise(method.type),
    };
  }

  getTypeAlias(name: string): ts.TypeAliasDeclaration {
    const alias = this.statements
      .filter(ts.isTypeAliasDeclaration)
      .find(declaration => declaration.name.text === name);
    if (!alias) {
      throw new Error(`The type alias ${name} does not exist`);
    }
    return alias;
  }

  buildSchema(type: ts.Node): object {
    const { $schema, definitions = {}, ...schema } = this.generator.createSchemaFromNodes([type]);
    for (const [name, definition] of Object.entries(definitions)) {
      this.componentSchemas[toComponentName(name)] = replaceReferences(definition);
    }
    return replaceReferences(schema);
  }
}
