CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`unknown_fields` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `record_versions_dirty` ON `record_versions` (`is_dirty`,`type`);--> statement-breakpoint
CREATE TABLE `day_statuses` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`is_incomplete` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `day_statuses_date` ON `day_statuses` (`date`);--> statement-breakpoint
CREATE TABLE `diary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`name` text NOT NULL,
	`food_id` text,
	`recipe_id` text,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`basis` text,
	`serving_name` text,
	`serving_size` real,
	`kcal` real NOT NULL,
	`protein` real,
	`carbs` real,
	`fat` real,
	`fibre` real,
	`sugar` real,
	`status` text NOT NULL,
	`is_estimate` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `diary_entries_date` ON `diary_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `diary_entries_created_at` ON `diary_entries` (`created_at`);--> statement-breakpoint
CREATE INDEX `diary_entries_food` ON `diary_entries` (`food_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `diary_entries_recipe` ON `diary_entries` (`recipe_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`brand` text,
	`barcode` text,
	`basis` text NOT NULL,
	`kcal100` real NOT NULL,
	`protein100` real NOT NULL,
	`carbs100` real NOT NULL,
	`fat100` real NOT NULL,
	`fibre100` real,
	`sugar100` real,
	`serving_size` real,
	`portions` text NOT NULL,
	`pack_size` real,
	`category` text,
	`source` text NOT NULL,
	`favourite` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `foods_barcode` ON `foods` (`barcode`);--> statement-breakpoint
CREATE INDEX `foods_favourite` ON `foods` (`favourite`);--> statement-breakpoint
CREATE TABLE `pantry_items` (
	`id` text PRIMARY KEY NOT NULL,
	`food_id` text NOT NULL,
	`pack_size` real NOT NULL,
	`size_unit` text NOT NULL,
	`servings_per_pack` real NOT NULL,
	`packs_in_stock` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`sex` text NOT NULL,
	`birth_year` integer NOT NULL,
	`height_cm` real NOT NULL,
	`activity` real NOT NULL,
	`goal` text NOT NULL,
	`goal_rate_pct_per_week` real NOT NULL,
	`goal_weight_kg` real
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`servings` real NOT NULL,
	`ingredients` text NOT NULL,
	`cooked_grams` real,
	`is_estimate` integer NOT NULL,
	`source_prompt` text
);
--> statement-breakpoint
CREATE TABLE `target_sets` (
	`id` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`origin` text NOT NULL,
	`effective_from` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `target_sets_effective_from` ON `target_sets` (`effective_from`,`created_at`);--> statement-breakpoint
CREATE TABLE `weigh_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weigh_ins_date` ON `weigh_ins` (`date`);