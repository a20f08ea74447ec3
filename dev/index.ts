import { start } from '@/entry/start';
import { homeCurrency } from '@/locales/device';
import { deviceServices } from '@/platform/deviceServices';
import { MemoryStorage } from '@/test/support/memoryStorage';

import { sampleHistories } from './sampleOrders';
import { storedValues } from './storedValues';

const histories = sampleHistories({ count: 128, seed: 7, until: Date.now() });
const currency = homeCurrency(deviceServices.readLocale());

// The sample orders live in memory, so the demo never touches real data and can run beside it.
start({
  ...deviceServices,
  storage: new MemoryStorage(storedValues(histories, { currency })),
  claimData: () => Promise.resolve(),
});
