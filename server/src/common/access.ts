import { Reflector } from '@nestjs/core';

/**
 * - `session` (the default): requires a session token.
 * - `optional-session`: identifies the user when a valid token is present.
 * - `public`: ignores the `Authorization` header.
 * - `backoffice`: requires `BACKOFFICE_TOKEN`.
 */
export type AccessLevel = 'session' | 'optional-session' | 'public' | 'backoffice';

export const Access = Reflector.createDecorator<AccessLevel>();
