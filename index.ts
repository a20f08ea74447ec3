import { start } from '@/entry/start';
import { deviceServices } from '@/platform/deviceServices';

start(deviceServices);
