import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateUserContent1799400000005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE photos (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        purpose text NOT NULL CHECK (purpose IN ('offer', 'location', 'support')),
        card_image bytea NOT NULL,
        full_image bytea NOT NULL,
        created_at timestamptz(3) NOT NULL,
        usage_check_at timestamptz(3) NOT NULL
      );
      CREATE INDEX photos_owner ON photos (owner_user_id, created_at);
      CREATE INDEX photos_usage_check ON photos (usage_check_at);

      CREATE TABLE reviews (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        order_id uuid NOT NULL UNIQUE REFERENCES orders,
        location_id uuid NOT NULL REFERENCES locations,
        buyer_id uuid REFERENCES users ON DELETE SET NULL,
        stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
        text text CHECK (char_length(text) <= 500),
        created_at timestamptz(3) NOT NULL,
        edited_at timestamptz(3)
      );
      CREATE INDEX reviews_location ON reviews (location_id, created_at, id);
      CREATE INDEX reviews_buyer ON reviews (buyer_id);

      CREATE TABLE support_threads (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        order_id uuid REFERENCES orders,
        status text NOT NULL CHECK (status IN ('open', 'closed')),
        idempotency_key text,
        updated_at timestamptz(3) NOT NULL,
        read_until timestamptz(3),
        UNIQUE (user_id, idempotency_key)
      );
      CREATE INDEX support_threads_user ON support_threads (user_id, updated_at, id);
      CREATE INDEX support_threads_updated ON support_threads (updated_at, id);
      CREATE INDEX support_threads_open ON support_threads (updated_at, id) WHERE status = 'open';

      CREATE TABLE support_messages (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        thread_id uuid NOT NULL REFERENCES support_threads ON DELETE CASCADE,
        sender text NOT NULL CHECK (sender IN ('user', 'agent')),
        text text NOT NULL,
        photo_url text,
        idempotency_key text,
        sent_at timestamptz(3) NOT NULL,
        UNIQUE (thread_id, sent_at),
        UNIQUE (thread_id, sender, idempotency_key)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE support_messages, support_threads, reviews, photos');
  }
}
