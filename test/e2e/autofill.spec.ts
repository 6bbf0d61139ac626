import { expect, test } from './fixtures';

const PARAQUAT = {
  pesticide: 'Paraquat 250',
  activeConstituent: 'Paraquat',
  rate: 1.2,
  rateUnit: 'L/ha',
};
const OIL = {
  pesticide: 'Oil',
  activeConstituent: 'Paraffin oil',
  rate: 2,
  rateUnit: 'L/ha',
  withholdingDays: 1,
};

async function openRepeatForm(grower, account, details) {
  await account.store({ jobId: 'J-041', ...details });
  await grower.signIn(account.email);
  await grower.row('J-041').click();
  await grower.tap('Repeat this job', 'Save', 'More details');
}

test('typing another pesticide clears the values of the repeated product', async ({
  visitor: grower,
  account,
}) => {
  await openRepeatForm(grower, account, { withholdingDays: 1, unitPrice: 30 });
  await grower.fill({ Pesticide: 'Chlorpyrifos 500' });
  await grower.seesValues({
    'Active constituent': '',
    Rate: '',
    'Withholding days': '',
    Price: '',
  });
});

test('retyping the repeated pesticide restores its values', async ({
  visitor: grower,
  account,
}) => {
  await openRepeatForm(grower, account, { withholdingDays: 1 });
  await grower.fill({ Pesticide: 'Sample fungicid' });
  await grower.fill({ Pesticide: 'Sample fungicide' });
  await grower.seesValues({ Rate: '290', 'Withholding days': '1' });
});

test('typing another operator clears the repeated licence number', async ({
  visitor: grower,
  account,
}) => {
  await openRepeatForm(grower, account, { operatorLicence: 'WA-1' });
  await grower.fill({ 'Operator name': 'Sam Lee' });
  await grower.seesValues({ 'Licence number': '' });
});

test('a suggestion replaces autofilled values after a product is removed', async ({
  visitor: grower,
  account,
}) => {
  await account.store({ jobId: 'A-1', ...PARAQUAT });
  await openRepeatForm(grower, account, { extraProducts: [OIL] });
  await grower.tap('Remove product 1', 'Remove');
  await expect(grower.page.getByRole('dialog')).toBeHidden();
  await grower.fill({ Pesticide: 'paraq' });
  await grower.tap('Paraquat 250');
  await grower.seesValues({
    'Active constituent': 'Paraquat',
    Rate: '1.2',
    'Withholding days': '',
  });
});

test('a value is still treated as autofilled after a reload', async ({
  visitor: grower,
  account,
}) => {
  await account.store(PARAQUAT);
  await grower.signIn(account.email);
  await grower.openForm({ Pesticide: 'paraq' });
  await grower.tap('Paraquat 250');
  await grower.reloadOnceStored('"rate":"1.2","rateUnit"');
  await grower.fill({ Pesticide: 'Oil' });
  await grower.seesValues({ 'Active constituent': '', Rate: '' });
});

test('an edited rate is compared with the previous job, not with the record itself', async ({
  visitor: grower,
  account,
}) => {
  await account.store({ jobId: 'J-040', treatmentDate: '2026-02-02', rate: 290 });
  await account.store({ jobId: 'J-041', rate: 2900 });
  await grower.signIn(account.email);
  await grower.row('J-041').click();
  await grower.tap('Edit details');
  await grower.sees('Last used at 290 mL/ha');
});
