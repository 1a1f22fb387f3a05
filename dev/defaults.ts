export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/nesibe_dev';
export const DEFAULT_BACKOFFICE_TOKEN = 'dev-backoffice-token';
export const DEFAULT_WEB_PORT = 5173;
