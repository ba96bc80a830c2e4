import { EMPTY_WORKSHOP_DETAILS } from '../../src/domain/commissions/workshop-details';
import { EMPTY_PROJECT_INPUT } from '../../src/domain/projects/project';

export const DOLLARS = {
  unitSystem: 'imperial',
  decimalSeparator: '.',
  groupingSeparator: ',',
  currencySymbol: '$',
};
export const EUROS = {
  unitSystem: 'metric',
  decimalSeparator: ',',
  groupingSeparator: '.',
  currencySymbol: '€',
};

export const VAT = { name: 'VAT', ratePercent: 19 };
export const QUOTE_INPUT = {
  title: 'Quote',
  date: '2027-01-15',
  expiryDate: '2027-02-14',
  terms: 'Work starts once a deposit is paid.\nThe balance is due on collection.',
};
export const WORKSHOP = {
  ...EMPTY_WORKSHOP_DETAILS,
  name: 'Alder Creek Forge',
  address: '4 Mill Race Lane\nAlder Creek',
  contact: 'forge@example.com',
  markText: 'AC',
};
export const PROJECT = {
  ...EMPTY_PROJECT_INPUT,
  serialNumber: 14,
  name: 'Drop-point hunter',
  steel: { id: '1084', text: '' },
  target: { lengthMm: 203.2, widthMm: 38.1, thicknessMm: 3.175 },
  clientName: 'Orchard Lane Nursery',
  clientContact: '12 Orchard Lane\noffice@example.com',
  clientBrief: 'A full-tang hunter with a walnut handle and a leather sheath.',
};

export function createLine(quantity, unitCostCents, fields = {}) {
  return { kind: 'material', label: 'Flat bar', unit: '', quantity, unitCostCents, ...fields };
}

export function createPaymentInput(amountCents, fields = {}) {
  return { kind: 'deposit', date: '2027-01-15', note: '', amountCents, ...fields };
}

export function createCommission(estimateLines, fields = {}) {
  return {
    tax: null,
    quote: { ...QUOTE_INPUT, quoteNumber: 7 },
    payments: [],
    sessions: [],
    workshop: WORKSHOP,
    ...fields,
    project: { ...PROJECT, ...fields.project, estimateLines },
  };
}

export function createBuildRecord(fields = {}) {
  return {
    sessions: [],
    heatTreatments: [],
    finishedDate: null,
    workshop: WORKSHOP,
    ...fields,
    project: { ...PROJECT, ...fields.project },
  };
}
