/**
 * What a shop must hold after its saved changes. It imports nothing from the app, and knows nothing
 * of pages, keys or writes. Each timeline is built with its order, so the two agree by construction.
 */
export const NEW_SHOP = {
  orders: {},
  timelines: {},
  nextNumber: 1,
  preferences: { language: 'system', theme: 'system', currency: 'USD' },
};

const entry = (type, values = {}) => ({
  type,
  field: null,
  fromValue: null,
  toValue: null,
  text: null,
  ...values,
});

const asLogged = (value) => (value === null || value === '' ? null : `${value}`);

function changed(shop, number, fields, entries) {
  if (entries.length === 0) return shop;
  return {
    ...shop,
    orders: { ...shop.orders, [number]: { ...shop.orders[number], ...fields } },
    timelines: { ...shop.timelines, [number]: [...(shop.timelines[number] ?? []), ...entries] },
  };
}

/** The shop once `action` is saved, or the same object if it changes nothing. */
export function after(shop, { kind, number, value }) {
  if (kind === 'create') {
    const counted = { ...shop, nextNumber: shop.nextNumber + 1 };
    return changed(counted, shop.nextNumber, { ...value, status: 'pending' }, [entry('created')]);
  }
  if (kind === 'settings') {
    const same = Object.keys(value).every((name) => value[name] === shop.preferences[name]);
    return same ? shop : { ...shop, preferences: { ...shop.preferences, ...value } };
  }

  const order = shop.orders[number];
  if (!order) return shop;
  switch (kind) {
    case 'status': {
      const moved = entry('status_changed', { fromValue: order.status, toValue: value });
      return changed(shop, number, { status: value }, value === order.status ? [] : [moved]);
    }
    case 'edit': {
      const edits = Object.keys(value)
        .filter((field) => value[field] !== order[field])
        .map((field) => {
          const [fromValue, toValue] = [order[field], value[field]].map(asLogged);
          return entry('field_edited', { field, fromValue, toValue });
        });
      return changed(shop, number, value, edits);
    }
    case 'note':
      return changed(shop, number, {}, [entry('note_added', { text: value })]);
    case 'delete': {
      const rest = { ...shop, orders: { ...shop.orders }, timelines: { ...shop.timelines } };
      delete rest.orders[number];
      delete rest.timelines[number];
      return rest;
    }
    default:
      return shop;
  }
}
