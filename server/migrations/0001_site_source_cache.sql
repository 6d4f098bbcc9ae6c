CREATE TABLE "site_source_cache" (
	"cache_key" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL,
	"expires_at" bigint NOT NULL
);
