import type { SetupDetails, TreatmentDetails } from '@mistmark/domain';

// An invented wheatbelt farm. Its rates and withholding periods are examples, not label directions.

const BOOM = { boomHeightCm: 50, boomWidthM: 24, tankSizeL: 3000 };

export const SETUPS: Partial<SetupDetails>[] = [
  {
    name: '24 m boom, herbicide',
    volumeLHa: 90,
    speedKmh: 14,
    nozzleSize: 3,
    adjuvant: false,
    ...BOOM,
  },
  {
    name: '24 m boom, fungicide',
    volumeLHa: 180,
    speedKmh: 8,
    nozzleSize: 3,
    adjuvant: true,
    ...BOOM,
  },
];

export const JOBS: Partial<TreatmentDetails>[] = [
  {
    pesticide: 'Glyphosate 450',
    activeConstituent: 'Glyphosate 450 g/L',
    rate: 1.5,
    rateUnit: 'L/ha',
    targetPest: 'Annual ryegrass',
    unitPrice: 6.4,
  },
  {
    pesticide: 'Tebuconazole 430 SC',
    activeConstituent: 'Tebuconazole 430 g/L',
    rate: 290,
    rateUnit: 'mL/ha',
    targetPest: 'Leaf rust',
    withholdingDays: 35,
    unitPrice: 21,
    batchNumber: 'TB-2291',
    extraProducts: [
      {
        pesticide: 'Wetter 1000',
        activeConstituent: 'Alcohol alkoxylate 1000 g/L',
        rate: 100,
        rateUnit: 'mL/100 L',
        withholdingDays: 0,
        unitPrice: 7.5,
        batchNumber: null,
      },
    ],
  },
  {
    pesticide: 'Metsulfuron 600 WG',
    activeConstituent: 'Metsulfuron-methyl 600 g/kg',
    rate: 5,
    rateUnit: 'g/ha',
    targetPest: 'Doublegee',
  },
  {
    pesticide: 'Propiconazole 250 EC',
    activeConstituent: 'Propiconazole 250 g/L',
    rate: 500,
    rateUnit: 'mL/ha',
    targetPest: 'Powdery mildew',
    withholdingDays: 28,
    unitPrice: 14,
  },
];

export const PADDOCKS: Partial<TreatmentDetails>[] = [
  { paddock: 'House', areaHa: 40, crop: 'Wheat', address: 'Lot 14, Quarry Road, Northam' },
  { paddock: 'Top dam', areaHa: 85, crop: 'Barley', address: 'Lot 14, Quarry Road, Northam' },
  { paddock: 'Salmon gums', areaHa: 120, crop: 'Wheat', address: '220 Siding Road, Meckering' },
];

export const OPERATORS: Partial<TreatmentDetails>[] = [
  { operatorName: 'Zoë Harper', operatorLicence: 'WA-20417' },
  { operatorName: 'Tom Nguyen', operatorLicence: 'WA-31158' },
];

export const CARD_SPOTS = ['Top of canopy', 'Mid canopy', 'Behind the wheel track'];
