import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { expect, test } from 'vitest';

import { applyProjectForm, getProjectFormValues, projectFormSchema } from './projectForm';

const { project } = buildSampleHouse().content;
const parseForm = (values) =>
  projectFormSchema.safeParse({ ...getProjectFormValues(project), ...values });

test('rejects a client name of spaces', () => {
  expect(parseForm({ clientName: ' \u00a0' }).error.issues[0].message).toBe(
    'Enter the client’s name',
  );
});

test('normalizes a pasted email address', () => {
  expect(parseForm({ homeownerEmail: ' Owner@Example.com\n' }).data.homeownerEmail).toBe(
    'owner@example.com',
  );
});

test('rejects an email address without a domain', () => {
  expect(parseForm({ homeownerEmail: 'owner@' }).error.issues[0].path).toEqual(['homeownerEmail']);
});

test('removes the location when the form clears it', () => {
  expect(
    applyProjectForm(project, project, parseForm({ coordinates: null }).data).lat,
  ).toBeUndefined();
});

test('keeps a field that a teammate changed while the form was open', () => {
  const current = { ...project, address: '1 New Rd' };
  expect(applyProjectForm(current, project, parseForm({ notes: 'Gate code' }).data)).toMatchObject({
    address: '1 New Rd',
    notes: 'Gate code',
  });
});
