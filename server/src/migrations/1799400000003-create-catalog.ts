import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCatalog1799400000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS cube;

      -- The straight-line distance between two unit vectors grows with the great-circle
      -- distance, and a GiST index can return rows in that order.
      CREATE FUNCTION to_unit_vector(lat double precision, lon double precision) RETURNS cube
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

      CREATE TABLE locations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
        city_id text NOT NULL REFERENCES cities,
        name text NOT NULL,
        category text NOT NULL CHECK (category IN ('cafe', 'bakery', 'store')),
        address text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        approved_point jsonb,
        photo_url text,
        pickup_note text NOT NULL,
        rating_avg double precision NOT NULL DEFAULT 0,
        rating_count integer NOT NULL DEFAULT 0,
        rating_histogram integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
        status text NOT NULL CHECK (status IN ('pending', 'active', 'suspended')),
        unit_vector cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lon)) STORED,
        search_vector tsvector NOT NULL DEFAULT '',
        created_at timestamptz(3) NOT NULL,
        UNIQUE (id, city_id)
      );
      CREATE INDEX locations_created ON locations (created_at, id);
      CREATE INDEX locations_status ON locations (status, created_at, id);
      CREATE INDEX locations_active_city ON locations (city_id) WHERE status = 'active';
      CREATE INDEX locations_active_distance ON locations USING gist (unit_vector)
        WHERE status = 'active';
      CREATE INDEX locations_active_search ON locations USING gin (search_vector)
        WITH (fastupdate = off) WHERE status = 'active';

      CREATE TABLE offers (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        location_id uuid NOT NULL,
        city_id text NOT NULL,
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
        search_vector tsvector NOT NULL DEFAULT '',
        created_at timestamptz(3) NOT NULL,
        updated_at timestamptz(3) NOT NULL,
        FOREIGN KEY (location_id, city_id) REFERENCES locations (id, city_id) ON UPDATE CASCADE,
        CONSTRAINT offers_price_range CHECK (price_kzt > 0 AND price_kzt < original_price_kzt),
        CONSTRAINT offers_stock_range CHECK (stock_remaining BETWEEN 0 AND stock_total),
        CONSTRAINT offers_window_order CHECK (pickup_end > pickup_start)
      );
      -- No index mentions the stock columns or updated_at, so a sale is a heap-only update.
      CREATE INDEX offers_location ON offers (location_id, pickup_end, id);
      CREATE INDEX offers_live_location ON offers (location_id) WHERE status = 'live';
      CREATE INDEX offers_live_price ON offers (city_id, price_kzt, id) WHERE status = 'live';
      CREATE INDEX offers_live_start ON offers (city_id, pickup_start, id) WHERE status = 'live';
      CREATE INDEX offers_live_search ON offers USING gin (search_vector)
        WITH (fastupdate = off) WHERE status = 'live';
      CREATE INDEX offers_live_diets ON offers USING gin (diets)
        WITH (fastupdate = off) WHERE status = 'live';
      CREATE INDEX offers_published_end ON offers (pickup_end)
        WHERE status IN ('live', 'paused', 'sold_out');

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
    await queryRunner.query(
      'DROP TABLE favorites, offers, locations; DROP FUNCTION to_unit_vector',
    );
  }
}
