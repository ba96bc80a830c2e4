CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`lastExportedAt` integer,
	`unexportedChangeCount` integer DEFAULT 0 NOT NULL,
	`reminderResetAt` integer,
	`pendingPreferences` text
);
--> statement-breakpoint
CREATE TABLE `import_undo` (
	`importedAt` integer NOT NULL,
	`lastExportedAt` integer,
	`recordCounts` text NOT NULL,
	`photoFileNames` text NOT NULL,
	`documentJson` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `estimate_lines` (
	`projectId` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`kind` text DEFAULT 'material' NOT NULL,
	`label` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text DEFAULT '' NOT NULL,
	`unitCostCents` integer NOT NULL,
	PRIMARY KEY(`projectId`, `sortIndex`),
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `estimate_taxes` (
	`projectId` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`ratePercent` real NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`amountCents` integer NOT NULL,
	`note` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `payments_by_project` ON `payments` (`projectId`,`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`projectId` text PRIMARY KEY NOT NULL,
	`quoteNumber` integer NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`expiryDate` text,
	`terms` text NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_quoteNumber_unique` ON `quotes` (`quoteNumber`);--> statement-breakpoint
CREATE TABLE `forging_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`heatCount` integer,
	`durationMinutes` real,
	`dimensions` text NOT NULL,
	`behaviours` text NOT NULL,
	`note` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `forging_sessions_by_project` ON `forging_sessions` (`projectId`,`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `heat_treatments` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`steelId` text,
	`steelText` text NOT NULL,
	`thicknessMm` real NOT NULL,
	`date` text NOT NULL,
	`steps` text NOT NULL,
	`readings` text NOT NULL,
	`note` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `heat_treatments_by_project` ON `heat_treatments` (`projectId`,`date`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `heat_treatments_by_date` ON `heat_treatments` (`date`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `heat_treatments_by_steel` ON `heat_treatments` (`steelId`,`steelText`,`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`lessonId` integer PRIMARY KEY NOT NULL,
	`level` integer NOT NULL,
	`bestScore` integer NOT NULL,
	`completedAt` integer,
	CONSTRAINT "best_score_range" CHECK("lesson_progress"."bestScore" between 0 and 5)
);
--> statement-breakpoint
CREATE TABLE `live_sessions` (
	`projectId` text PRIMARY KEY NOT NULL,
	`startedAt` integer NOT NULL,
	`heatOffsetsMs` text NOT NULL,
	`accumulatedMs` integer NOT NULL,
	`resumedAt` integer,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`fileName` text NOT NULL,
	`caption` text NOT NULL,
	`date` text NOT NULL,
	`isCover` integer NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_project` ON `photos` (`projectId`,`isCover`,`createdAt`);--> statement-breakpoint
CREATE TABLE `counters` (
	`name` text PRIMARY KEY NOT NULL,
	`lastValue` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`serialNumber` integer NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`steelId` text,
	`steelText` text NOT NULL,
	`technique` text NOT NULL,
	`target` text NOT NULL,
	`stock` text NOT NULL,
	`stockShape` text NOT NULL,
	`deadline` text,
	`notes` text NOT NULL,
	`clientName` text NOT NULL,
	`clientContact` text NOT NULL,
	`clientBrief` text NOT NULL,
	`isAbandoned` integer NOT NULL,
	`status` text NOT NULL,
	`searchText` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_serialNumber_unique` ON `projects` (`serialNumber`);--> statement-breakpoint
CREATE INDEX `projects_by_activity` ON `projects` (`updatedAt`,`serialNumber`,`searchText`);--> statement-breakpoint
CREATE INDEX `projects_by_status` ON `projects` (`status`,`updatedAt`,`serialNumber`);--> statement-breakpoint
CREATE TABLE `stages` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`title` text NOT NULL,
	`phase` text NOT NULL,
	`completedDate` text,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `stages_by_project` ON `stages` (`projectId`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`steelId` text,
	`steelText` text NOT NULL,
	`steps` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `run_items` (
	`runId` text NOT NULL,
	`projectId` text NOT NULL,
	`steelId` text,
	`steelText` text NOT NULL,
	`thicknessMm` real NOT NULL,
	`note` text NOT NULL,
	PRIMARY KEY(`runId`, `projectId`),
	FOREIGN KEY (`runId`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`projectId`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `run_items_by_project` ON `run_items` (`projectId`);--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`steps` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `consumables` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`quantity` real NOT NULL,
	`lowThreshold` real NOT NULL,
	`stepSize` real NOT NULL,
	`supplierId` text,
	`isAlerted` integer NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`supplierId`) REFERENCES `suppliers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `consumables_by_sort_key` ON `consumables` (`sortKey`,`id`,`searchText`);--> statement-breakpoint
CREATE INDEX `consumables_by_supplier` ON `consumables` (`supplierId`,`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `consumables_low_stock` ON `consumables` (`sortKey`,`id`) WHERE "consumables"."quantity" <= "consumables"."lowThreshold";--> statement-breakpoint
CREATE TABLE `inventory_items` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`name` text NOT NULL,
	`quantity` integer NOT NULL,
	`condition` text NOT NULL,
	`size` text NOT NULL,
	`steel` text NOT NULL,
	`stockShape` text NOT NULL,
	`stock` text NOT NULL,
	`millHeatNumber` text NOT NULL,
	`unitPriceCents` integer,
	`supplierId` text,
	`note` text NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`supplierId`) REFERENCES `suppliers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `inventory_items_by_sort_key` ON `inventory_items` (`sortKey`,`id`,`searchText`);--> statement-breakpoint
CREATE INDEX `inventory_items_by_category` ON `inventory_items` (`category`,`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `inventory_items_by_condition` ON `inventory_items` (`condition`,`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `inventory_items_by_supplier` ON `inventory_items` (`supplierId`,`sortKey`,`id`);--> statement-breakpoint
CREATE TABLE `maintenance_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`date` text NOT NULL,
	`action` text NOT NULL,
	`costCents` integer,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`itemId`) REFERENCES `inventory_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `maintenance_entries_by_item` ON `maintenance_entries` (`itemId`,`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `suppliers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`goods` text NOT NULL,
	`website` text NOT NULL,
	`phone` text NOT NULL,
	`note` text NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `suppliers_by_sort_key` ON `suppliers` (`sortKey`,`id`);