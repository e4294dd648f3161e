CREATE TABLE `coach_estimates` (
	`week_start` text PRIMARY KEY NOT NULL,
	`calculated_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `suggestions` (
	`week_start` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`created_on` text NOT NULL,
	`status` text NOT NULL,
	`target_set_id` text NOT NULL
);
