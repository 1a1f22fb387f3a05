import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCatalog1799400000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE locations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
        city_id text NOT NULL REFERENCES cities,
        name text NOT NULL,
        category text NOT NULL CHECK (category IN ('cafe', 'bakery', 'store')),
        address text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        photo_url text,
        pickup_note text NOT NULL,
        rating_avg double precision NOT NULL DEFAULT 0,
        rating_count integer NOT NULL DEFAULT 0,
        rating_histogram integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
        status text NOT NULL CHECK (status IN ('pending', 'active', 'suspended')),
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX locations_active ON locations (city_id) WHERE status = 'active';

      CREATE TABLE offers (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        location_id uuid NOT NULL REFERENCES locations,
        title text NOT NULL,
        description text NOT NULL,
        contents_category text NOT NULL
          CHECK (contents_category IN ('bakery', 'desserts', 'meals', 'groceries', 'mixed')),
        price_kzt integer NOT NULL,
        original_price_kzt integer NOT NULL,
        stock_total integer NOT NULL,
        stock_remaining integer NOT NULL,
        pickup_start timestamptz(3) NOT NULL,
        pickup_end timestamptz(3) NOT NULL,
        terms text NOT NULL,
        photos text[] NOT NULL,
        diets text[] NOT NULL,
        allergen_note text NOT NULL,
        status text NOT NULL CHECK (status IN ('draft', 'live', 'paused', 'sold_out', 'expired')),
        created_at timestamptz(3) NOT NULL,
        updated_at timestamptz(3) NOT NULL,
        CONSTRAINT offers_price_range CHECK (price_kzt > 0 AND price_kzt < original_price_kzt),
        CONSTRAINT offers_stock_range CHECK (stock_remaining BETWEEN 0 AND stock_total),
        CONSTRAINT offers_window_order CHECK (pickup_end > pickup_start)
      );
      CREATE INDEX offers_location ON offers (location_id, pickup_end, id);
      CREATE INDEX offers_live_location ON offers (location_id) WHERE status = 'live';

      CREATE TABLE favorites (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        location_id uuid NOT NULL REFERENCES locations,
        created_at timestamptz(3) NOT NULL,
        UNIQUE (user_id, location_id)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE favorites, offers, locations');
  }
}
