CREATE TABLE `import_changes` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`previous_record` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `restored_records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`restored_at` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
