/** One labelled value of a document, as its screen and its PDF show it. */
export type Fact = { label: string; value: string };
