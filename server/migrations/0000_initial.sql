CREATE TABLE "password_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" text NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" text NOT NULL,
	"last_used_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"address" text NOT NULL,
	"report_footer" text NOT NULL,
	"brand_color" text NOT NULL,
	"logo_id" text,
	"units" text NOT NULL,
	"grid_spacing_m" double precision NOT NULL,
	"contour_interval_mm" double precision NOT NULL,
	"paper_size" text NOT NULL,
	"record_version" bigint DEFAULT 0 NOT NULL,
	"data_version" bigint DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"company_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"serial" text NOT NULL,
	"calibrated_on" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "equipment_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"company_id" text NOT NULL,
	"png" "bytea" NOT NULL,
	CONSTRAINT "logos_company_id_pk" PRIMARY KEY("company_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" text PRIMARY KEY NOT NULL,
	"company_id" text NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"last_sync_at" bigint,
	CONSTRAINT "members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "symbols" (
	"company_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"svg_path" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "symbols_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "database_epoch" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "project_summaries" (
	"company_id" text NOT NULL,
	"project_id" text NOT NULL,
	"sort_name" text NOT NULL,
	"search_text" text NOT NULL,
	"assignee_id" text,
	"deleted_at" bigint,
	"changed_at" bigint DEFAULT 0 NOT NULL,
	"last_survey_date" bigint,
	"survey_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "project_summaries_company_id_project_id_pk" PRIMARY KEY("company_id","project_id")
);
--> statement-breakpoint
CREATE TABLE "change_results" (
	"company_id" text NOT NULL,
	"change_id" text NOT NULL,
	"result" json NOT NULL,
	"project_id" text,
	"created_at" bigint NOT NULL,
	CONSTRAINT "change_results_company_id_change_id_pk" PRIMARY KEY("company_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"company_id" text NOT NULL,
	"id" text NOT NULL,
	"record" json NOT NULL,
	"version" bigint NOT NULL,
	"edit_version" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"project_id" text NOT NULL,
	"record_type" text NOT NULL,
	"is_index_record" boolean NOT NULL,
	"survey_id" text,
	"item_count" integer NOT NULL,
	"survey_date" bigint,
	"share_token" text,
	CONSTRAINT "records_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "password_links" ADD CONSTRAINT "password_links_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "symbols" ADD CONSTRAINT "symbols_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_summaries" ADD CONSTRAINT "project_summaries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_results" ADD CONSTRAINT "change_results_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_links_by_member" ON "password_links" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "sessions_by_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "members_by_company" ON "members" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "project_summaries_by_change" ON "project_summaries" USING btree ("company_id","changed_at","project_id");--> statement-breakpoint
CREATE INDEX "change_results_by_age" ON "change_results" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "index_records_by_version" ON "records" USING btree ("company_id","version") WHERE "records"."is_index_record";--> statement-breakpoint
CREATE INDEX "records_by_project" ON "records" USING btree ("company_id","project_id","is_index_record","version");--> statement-breakpoint
CREATE INDEX "records_by_survey" ON "records" USING btree ("company_id","survey_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_by_share_token" ON "records" USING btree ("share_token") WHERE "records"."share_token" is not null;