import { ANA, history } from '../support/history';
import type { App } from './app';

const ORDERS = [
  ANA,
  history(2, 'منى عبد الله', { status: 'problem', serviceType: '', estimatedCost: null }),
  history(3, 'Nguyễn Thị Hà', { status: 'completed', estimatedCost: 124000 }),
  history(4, 'Sam O’Neill', { status: 'in_process', note: 'Blue case', notes: ['Part ordered'] }),
];

/** Walks through every screen, sheet and dialog in the catalogue's language, stopping at each. */
export async function* tour(app: App, words) {
  const { action, blocked, discard, field, form, list, order, settings, status } = words;
  const tap = (name) => app.button(name).click();
  const at = async (heading) => {
    await app.page.getByRole('heading', { name: heading }).last().hover();
    return heading;
  };
  await app.page.emulateMedia({ reducedMotion: 'reduce' });

  await app.open();
  yield at(list.empty);
  await app.open(ORDERS);
  yield at(words.appName);
  await tap(list.add);
  await app.field(field.customerName).fill('Lena Fischer');
  await tap(form.saveAndAdd);
  await tap(form.more);
  await app.field(field.estimatedCost).fill('1.2.3');
  await tap(action.save);
  yield at(form.newOrder);
  await tap(action.close);
  yield at(discard.question);
  await tap(discard.confirm);
  await tap(status.in_process);
  yield at(status.change);
  await app.radio(status.problem).click();
  await app.field(list.search).fill('zzz');
  yield at(list.noMatches);

  await app.page.goto('/orders/4');
  yield at(words.timeline.title);
  await tap(order.menu);
  await app.button(action.edit).hover();
  yield order.menu;
  await tap(action.delete);
  yield at(order.confirmDelete.slice(-15));
  await tap(action.cancel);
  await tap(order.menu);
  await tap(action.edit);
  await app.button(action.save).hover();
  yield form.editOrder;

  await app.page.goto('/settings');
  yield at(settings.title);
  await tap(new RegExp(settings.language));
  yield at(settings.language);
  await tap(action.close);
  await tap(new RegExp(settings.currency));
  yield at(settings.currency);

  await app.page.goto('/orders/99');
  yield at(blocked.orderNotFoundTitle);
  const raw = { 'orders:1': '[{', settings: '{', [`timeline:${ANA.order.id}`]: '[' };
  await app.open(ORDERS, { raw });
  yield words.damage.pagesTitle;
  await app.openOrder('Ana Ruiz');
  await app.alert(words.failure.timelineDamaged).waitFor();
  yield words.failure.timelineDamaged;
  await app.open([], { raw: { settings: '{"formatVersion":2}' } });
  yield at(blocked.newerFormatTitle);
}
