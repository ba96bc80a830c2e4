/** Points from bundled content to a screen of the app. */
export type ContentLink = { label: string; route: string };
