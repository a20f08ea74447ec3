import * as fc from 'fast-check';

import { sampleHistories } from '@/dev/sampleOrders';
import { emptyBook, withOrder, withoutOrder } from '@/models/book';
import { STATUSES } from '@/models/order';
import { FILTERS, listMatches, search } from '@/models/search';
import { fold } from '@/models/text';

import { history } from '../support/history';

const bookOf = (histories) =>
  histories.map(({ order }) => order).reduce(withOrder, emptyBook('USD'));
const found = (histories, query, filter = 'all') =>
  listMatches(search(bookOf(histories).pages, query), filter).map(({ number }) => number);

test.each([
  ['Łucja', 'lucja'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Jose', 'JOSÉ'],
  ['Jose\u0301', 'josé'],
  ['Søren', 'soren'],
  ['Weiß', 'WEISS'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['Sam O’Neill', "o'neill"],
  ["Sam O'Neill", 'o´neill'],
  ["Sam O'Neill", 'o`neill'],
  ['Ana Ruiz', 'ana ruiz '],
  ['Ana  Ruiz', ' ana\u00a0ruiz'],
  ['Ana Ruiz', '\u200eａｎａ'],
  ['Anne–Marie', 'anne-marie'],
  ['Wash + iron (rush)', '+'],
  ['Wash + iron (rush)', '('],
  ['Ticket # 77', '#77'],
  ['Νίκος', 'ΝΙΚΟΣ'],
  ['Κώστας', 'ΚΩΣ'],
  ['Фёдор', 'федор'],
  ['שָׁלוֹם', 'שלום'],
  ['タナカ', 'たなか'],
  ['ﾀﾅｶ', 'タナカ'],
  ['أَحْمَد', 'احمد'],
  ['فاطمة', 'فاطمه'],
  ['مصطفى', 'مصطفي'],
  ['محـــمد', 'محمد'],
  ['عبد الله', 'عبدالله'],
])('%s is found by %j', (name, query) => {
  expect(found([history(1, name)], query)).toEqual([1]);
});

test.each([
  ['Ana Ruiz', '.*'],
  ['Ana Ruiz', '[a-z'],
  ['Ana Ruiz', 'ruiz phone'],
  ['Ana Ruiz', 'ruiz\nphone'],
  ['कुमार', 'कमर'],
  ['ป่า', 'ปา'],
  ['ガス', 'カス'],
  ['Зайка', 'заика'],
  ['김', '기'],
])('%s is not found by %j', (name, query) => {
  expect(found([history(1, name)], query)).toEqual([]);
});

test('the service type and the note are searched too', () => {
  const orders = [
    history(1, 'Ana', { serviceType: 'Hem' }),
    history(2, 'Tom', { note: 'Blue\ncase' }),
  ];
  expect([found(orders, 'hem'), found(orders, 'blue case')]).toEqual([[1], [2]]);
});

describe('by number', () => {
  const orders = [
    history(12, 'Ana', { status: 'problem' }),
    history(112, 'Tom'),
    history(120, 'Li'),
  ];

  test.each([
    ['12', [12, 120, 112]],
    ['١٢', [12, 120, 112]],
    ['#12', [12, 120]],
    [' # 12 ', [12, 120]],
  ])('%j lists order 12 first', (query, numbers) => {
    expect(found(orders, query)).toEqual(numbers);
  });

  test('the exact order still has to pass the filter', () => {
    expect(found(orders, '12', 'pending')).toEqual([120, 112]);
  });
});

test('through any edits and deletes, results and counts equal those of a plain scan', () => {
  const start = bookOf(sampleHistories({ count: 300, seed: 3, until: 0 }));
  const step = fc.record({
    place: fc.nat(280),
    change: fc.option(
      fc.record({
        customerName: fc.constantFrom('Ana', 'Zoë'),
        status: fc.constantFrom(...STATUSES),
      }),
    ),
    queries: fc.array(fc.constantFrom('', 'a', 'an', 'ana', 'n', 'zoe', 'port'), { maxLength: 3 }),
    filter: fc.constantFrom(...FILTERS),
  });
  const property = fc.property(fc.array(step), (steps) => {
    let book = start;
    for (const { place, change, queries, filter } of steps) {
      const order = book.pages.flat()[place];
      book = change ? withOrder(book, { ...order, ...change }) : withoutOrder(book, order);
      for (const query of queries) {
        const expected = book.pages
          .flat()
          .reverse()
          .filter(({ status }) => filter === 'all' || status === filter)
          .filter((each) =>
            [each.customerName, each.serviceType, each.note].some((text) =>
              fold(text).includes(query),
            ),
          );
        const matches = search(book.pages, query);
        expect(listMatches(matches, filter)).toEqual(expected);
        expect(matches.counts[filter]).toBe(expected.length);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
