CREATE TABLE `rejected_versions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
