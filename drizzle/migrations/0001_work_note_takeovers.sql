ALTER TABLE "work_notes" ADD COLUMN "kind" text DEFAULT 'note' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_notes" ADD COLUMN "previous_adviser_id" uuid;--> statement-breakpoint
ALTER TABLE "work_notes" ADD CONSTRAINT "work_notes_previous_adviser_id_users_id_fk" FOREIGN KEY ("previous_adviser_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "work_notes_previous_adviser_id_index" ON "work_notes" USING btree ("previous_adviser_id");