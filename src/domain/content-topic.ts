/** The subjects by which glossary terms and tips are tagged. */
export const CONTENT_TOPICS = [
  'forging',
  'heat_treatment',
  'steels',
  'metallurgy',
  'tools',
  'blades',
  'finishing',
  'handles',
  'welding',
  'ornamental',
  'axes',
  'business',
  'safety',
] as const;
export type ContentTopic = (typeof CONTENT_TOPICS)[number];

export const CONTENT_TOPIC_LABELS: Record<ContentTopic, string> = {
  forging: 'Forging',
  heat_treatment: 'Heat treatment',
  steels: 'Steels',
  metallurgy: 'Metallurgy',
  tools: 'Tools and fire',
  blades: 'Blade geometry',
  finishing: 'Finishing',
  handles: 'Handles',
  welding: 'Welding and damascus',
  ornamental: 'Ornamental',
  axes: 'Axes',
  business: 'Shop economics',
  safety: 'Safety',
};
