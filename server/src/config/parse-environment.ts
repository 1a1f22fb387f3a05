import 'reflect-metadata';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';

export class ConfigError extends Error {
  constructor(readonly problems: string[]) {
    super(['Invalid configuration:', ...problems.map(problem => `- ${problem}`)].join('\n'));
  }
}

/** Throws a `ConfigError` that lists every invalid variable. A blank variable counts as unset. */
export function parseEnvironment<Config extends object>(
  configClass: ClassConstructor<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const config = plainToInstance(configClass, Object.fromEntries(variables), {
    excludeExtraneousValues: true,
    exposeDefaultValues: true,
  });
  const problems = validateSync(config, { stopAtFirstError: true }).map(error =>
    error.value === undefined
      ? `${error.property} is required`
      : Object.values(error.constraints ?? {}).join('; '),
  );
  if (problems.length > 0) {
    throw new ConfigError(problems);
  }
  return config;
}
