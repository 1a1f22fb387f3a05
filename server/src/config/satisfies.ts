import { ValidateBy } from 'class-validator';

/** Validates a variable with `isValid`. The message is the variable name plus `requirement`. */
export function Satisfies<Config>(
  isValid: (value: string, config: Config) => boolean,
  requirement: string,
): PropertyDecorator {
  return ValidateBy({
    name: requirement,
    validator: {
      validate: (value: unknown, context) =>
        typeof value === 'string' && isValid(value, context?.object as Config),
      defaultMessage: () => `$property ${requirement}`,
    },
  });
}
