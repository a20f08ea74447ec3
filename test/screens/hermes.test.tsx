import '../support/hermesIntl';

import { screen } from 'expo-router/testing-library';

import { CATALOGUES } from '@/locales/catalogues';

import { history } from '../support/history';
import { pass, renderApp, tap } from './renderApp';

const ORDER = history(1, 'Ana Ruiz', { status: 'problem', estimatedCost: 1240050 });

test.each([
  ['en', '2 hr. ago', '€12,400.50', /Jan \d, 2027/],
  ['es', 'hace 2 h', '12.400,50 €', /\d ene 2027/],
  ['pt', 'há 2 h', '€ 12.400,50', /\d de jan. de 2027/],
  ['fr', 'il y a 2 h', '12 400,50 €', /\d janv. 2027/],
  ['de', 'vor 2 Std.', '12.400,50 €', /\d\. Jan. 2027/],
  ['ar', 'قبل ساعتين', '12,400.50 €', /\d يناير 2027/],
])(
  'the list and detail show in %s with only the Intl that Hermes has',
  async (language, age, price, date) => {
    const { timeline, status } = CATALOGUES[language];
    await renderApp([ORDER], { language, currency: 'EUR' });
    const row = screen.getByRole('button', { name: /Ana Ruiz/ });
    expect(row).toHaveAccessibleName(age, { exact: false });
    expect(row).toHaveAccessibleName(price, { exact: false });

    tap(/Ana Ruiz/);
    await pass();
    expect(screen.getByText(price, { exact: false })).toBeVisible();
    const [moved, created] = screen.getAllByRole('article');
    expect(moved).toHaveTextContent(new RegExp(`${status.pending}.*${status.problem}`));
    expect(created).toHaveTextContent(timeline.created, { exact: false });
    expect(created).toHaveTextContent(date);
  },
);

test('the currency picker names currencies without Intl.DisplayNames', async () => {
  await renderApp([], { path: '/settings/currency', language: 'de', currency: 'CHF' });
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Schweizer Franken/);
});
