import { router } from 'expo-router';

export const backToOrders = (): void => router.dismissTo('/');

export const openQuickAdd = (): void => router.navigate('/quick-add');
