import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799400000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
        phone text NOT NULL,
        role text NOT NULL CHECK (role IN ('buyer', 'staff')),
        language text NOT NULL CHECK (language IN ('ru', 'kk', 'en')),
        city_id text REFERENCES cities,
        push_token text,
        notify_on_payment boolean NOT NULL DEFAULT true,
        notify_before_pickup boolean NOT NULL DEFAULT true,
        notify_on_refund boolean NOT NULL DEFAULT true,
        notify_on_staff_orders boolean NOT NULL DEFAULT true,
        created_at timestamptz(3) NOT NULL,
        deletion_requested_at timestamptz(3)
      );
      CREATE UNIQUE INDEX users_phone ON users (phone) WHERE deletion_requested_at IS NULL;
      CREATE INDEX users_deletion ON users (deletion_requested_at)
        WHERE deletion_requested_at IS NOT NULL;

      CREATE TABLE sessions (
        token_hash bytea PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz(3) NOT NULL,
        renewed_at timestamptz(3)
      );
      CREATE INDEX sessions_user ON sessions (user_id);

      CREATE TABLE sign_in_codes (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        phone text NOT NULL,
        code_hash bytea NOT NULL,
        status text NOT NULL CHECK (status IN ('unsent', 'sent', 'used')),
        attempt_count integer NOT NULL DEFAULT 0,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX sign_in_codes_phone ON sign_in_codes (phone, created_at);
      CREATE INDEX sign_in_codes_created ON sign_in_codes (created_at);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE sign_in_codes, sessions, users');
  }
}
