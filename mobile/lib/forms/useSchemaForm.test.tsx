import { city, line, salary, withSalaryRule } from '@art-jobs/contract/fields';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { CityField } from '@/components/ui/form/CityField';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SalaryRangeField } from '@/components/ui/form/SalaryRangeField';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { ApiError } from '@/lib/api/ApiError';
import { readDraft } from '@/stores/drafts';
import { renderScreen } from '@/testing/render';
import { fill, press } from '@/testing/user';
import { useSchemaForm } from './useSchemaForm';

const schema = withSalaryRule(
  z.object({ title: line(60), city, salaryMin: salary, salaryMax: salary }),
  'job',
);
const onSubmit = jest.fn();
afterEach(() => onSubmit.mockReset());

function Form() {
  const form = useSchemaForm({
    schema,
    defaults: { title: '', city: '510100', salaryMin: '8,000', salaryMax: '1.2万' },
    draft: 'job',
    onSubmit,
  });
  return (
    <>
      <DraftNotice form={form} />
      <TextField control={form.control} name="title" label="Title" />
      <CityField control={form.control} name="city" label="City" />
      <SalaryRangeField control={form.control} />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

test('an error shows under its field, and goes when the other end of the range is put right', async () => {
  await renderScreen(Form);
  await fill('Title', 'Piano teacher');
  await fill('Max salary', '5000');
  await press('Save');
  expect(await screen.findByText('Max must be at least min')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  await fill('Min salary', '4k');
  await waitFor(() => expect(screen.queryByText('Max must be at least min')).toBeNull());
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith({
    title: 'Piano teacher',
    city: '510100',
    salaryMin: 4000,
    salaryMax: 5000,
  });
  expect(readDraft('job')).toBeUndefined();
});

test('the picker offers both cities that are spelt Suzhou', async () => {
  await renderScreen(Form);
  await press('City: Chengdu');
  await fill('City name, pinyin or initials', 'Suzhou');
  expect(screen.getByRole('button', { name: /苏州/ })).toBeOnTheScreen();
  await press(/宿州/);
  expect(readDraft('job')).toMatchObject({ city: '341300' });
});

test("the server's problem is translated, and the text is kept", async () => {
  const problems = { title: { code: 'tooLong', values: { max: 3 } } } as const;
  onSubmit.mockRejectedValue(new ApiError(400, { code: 'invalid', message: '', problems }));
  await renderScreen(Form, { language: 'zh' });
  await fill('Title', '钢琴老师');
  await press('Save');
  expect(await screen.findByText('最多 3 个字符')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('钢琴老师');
});

test('a draft comes back, and can be thrown away', async () => {
  await renderScreen(Form);
  await fill('Title', 'Ballet teacher');
  cleanup();

  await renderScreen(Form);
  expect(screen.getByText('Continue your draft?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ballet teacher');
  await press('Start over');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(readDraft('job')).toBeUndefined();
});
